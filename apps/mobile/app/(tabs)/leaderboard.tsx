import { LeaderboardScreen } from "../../src/features/standings/leaderboard/LeaderboardScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("member", LeaderboardScreen);
