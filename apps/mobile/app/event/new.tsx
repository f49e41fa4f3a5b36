import { NewEventScreen } from "../../src/features/events/editor/NewEventScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", NewEventScreen);
