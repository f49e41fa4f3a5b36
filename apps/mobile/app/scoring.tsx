import { ScoringScreen } from "../src/features/scoring/ScoringScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("member", ScoringScreen);
