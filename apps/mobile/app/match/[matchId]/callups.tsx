import { CallupsScreen } from "../../../src/features/callups/CallupsScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", CallupsScreen);
