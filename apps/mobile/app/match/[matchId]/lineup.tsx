import { BuilderScreen } from "../../../src/features/lineups/builder/BuilderScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("member", BuilderScreen);
