import type { ErrorTable, RouteTable } from "../route";

const SHEET = "/teams/:teamId/events/:eventId/attendance";

export const attendanceRoutes = {
  getSeasonAttendance: { method: "GET", path: "/teams/:teamId/attendance", access: "admin" },
  getAttendance: { method: "GET", path: SHEET, access: "admin" },
  saveAttendance: { method: "PUT", path: SHEET, access: "admin" },
  clearAttendance: { method: "DELETE", path: SHEET, access: "admin" },
} as const satisfies RouteTable;

export const attendanceErrors = {
  attendance_training_cancelled: 409,
  attendance_needs_training: 422,
} as const satisfies ErrorTable;
