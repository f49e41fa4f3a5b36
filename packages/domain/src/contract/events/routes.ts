import type { ErrorTable, RouteTable } from "../route";

export const eventsRoutes = {
  listEvents: { method: "GET", path: "/teams/:teamId/events", access: "member" },
  createEvent: { method: "POST", path: "/teams/:teamId/events", access: "admin", status: 201 },
  getEvent: { method: "GET", path: "/teams/:teamId/events/:eventId", access: "member" },
  updateEvent: { method: "PATCH", path: "/teams/:teamId/events/:eventId", access: "admin" },
  deleteEvent: { method: "DELETE", path: "/teams/:teamId/events/:eventId", access: "admin" },
  countEventRecords: {
    method: "GET",
    path: "/teams/:teamId/events/:eventId/records",
    access: "admin",
  },
} as const satisfies RouteTable;

export const eventsErrors = {
  local_time_missing: 400,
  meeting_after_start: 400,
  repeat_ends_early: 400,
  repeat_already_longer: 409,
  event_already_added: 409,
  event_since_deleted: 409,
  event_type_fixed: 409,
  past_season_in_future: 409,
  too_many_events: 422,
} as const satisfies ErrorTable;
