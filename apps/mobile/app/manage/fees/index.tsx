import { FeesScreen } from "../../../src/features/fees/FeesScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", FeesScreen);
