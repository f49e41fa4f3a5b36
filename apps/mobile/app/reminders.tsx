import { RemindersScreen } from "../src/features/notifications/RemindersScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("user", RemindersScreen);
