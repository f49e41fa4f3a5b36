import { MatchesScreen } from "../../src/features/matches/list/MatchesScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("member", MatchesScreen);
