import { SeasonAttendanceScreen } from "../../src/features/attendance/SeasonAttendanceScreen";
import { guarded } from "../../src/shell/guarded";

export default guarded("admin", SeasonAttendanceScreen);
