import { CalendarScreen } from "../../src/features/events/calendar/CalendarScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("member", CalendarScreen);
