import { ImportRosterScreen } from "../../src/features/imports/roster/ImportRosterScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", ImportRosterScreen);
