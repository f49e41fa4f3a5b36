import { MatchScreen } from "../../../src/features/matches/detail/MatchScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("member", MatchScreen);
