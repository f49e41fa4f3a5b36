import { RosterScreen } from "../../../src/features/roster/RosterScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", RosterScreen);
