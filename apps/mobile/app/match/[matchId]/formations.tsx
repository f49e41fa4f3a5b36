import { FormationsScreen } from "../../../src/features/formations/FormationsScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", FormationsScreen);
