import { ManageScreen } from "../../src/features/desk/ManageScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", ManageScreen);
