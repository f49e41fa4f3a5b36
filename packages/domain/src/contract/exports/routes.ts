import type { ErrorTable, RouteTable } from "../route";

const spreadsheet = { method: "GET", access: "admin", returns: "text" } as const;

export const exportsRoutes = {
  exportRoster: { ...spreadsheet, path: "/teams/:teamId/exports/roster.csv" },
  exportEvents: { ...spreadsheet, path: "/teams/:teamId/exports/events.csv" },
  exportLeaderboard: { ...spreadsheet, path: "/teams/:teamId/exports/leaderboard.csv" },
  exportRatings: { ...spreadsheet, path: "/teams/:teamId/exports/ratings.csv" },
  exportAttendance: { ...spreadsheet, path: "/teams/:teamId/exports/attendance.csv" },
  exportFees: { ...spreadsheet, path: "/teams/:teamId/exports/fees.csv" },
  exportPayments: { ...spreadsheet, path: "/teams/:teamId/exports/payments.csv" },
  exportMedical: { ...spreadsheet, path: "/teams/:teamId/exports/medical.csv" },

  exportEvent: {
    method: "GET",
    path: "/teams/:teamId/events/:eventId/calendar.ics",
    access: "member",
    returns: "text",
  },
  getCalendarFeed: { method: "GET", path: "/teams/:teamId/calendar-feed", access: "member" },
  createCalendarFeed: {
    method: "POST",
    path: "/teams/:teamId/calendar-feed",
    access: "member",
    status: 201,
  },
  revokeCalendarFeed: { method: "DELETE", path: "/teams/:teamId/calendar-feed", access: "member" },
  readCalendarFeed: {
    method: "GET",
    path: "/feeds/:token/calendar.ics",
    access: "public",
    returns: "text",
  },
} as const satisfies RouteTable;

export const exportsErrors = { feed_not_found: 404 } as const satisfies ErrorTable;
