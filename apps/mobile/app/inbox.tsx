import { NoticesScreen } from "../src/features/notifications/NoticesScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("member", NoticesScreen);
