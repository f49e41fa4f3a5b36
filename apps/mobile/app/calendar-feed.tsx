import { CalendarFeedScreen } from "../src/features/exports/CalendarFeedScreen";
import { guarded } from "../src/shell/guarded";

export default guarded("member", CalendarFeedScreen);
