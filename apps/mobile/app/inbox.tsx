import { InboxScreen } from "../src/features/notifications/InboxScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("member", InboxScreen);
