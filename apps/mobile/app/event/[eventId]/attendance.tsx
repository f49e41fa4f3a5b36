import { AttendanceScreen } from "../../../src/features/attendance/AttendanceScreen";
import { guarded } from "../../../src/shell/guarded";

export default guarded("admin", AttendanceScreen);
