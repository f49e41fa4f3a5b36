import { RolesScreen } from "../../src/features/roster/RolesScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", RolesScreen);
