import { EditEventScreen } from "../../../src/features/events/editor/EditEventScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", EditEventScreen);
