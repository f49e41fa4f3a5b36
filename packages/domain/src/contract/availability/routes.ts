import type { ErrorTable, RouteTable } from "../route";

export const availabilityRoutes = {
  setAvailability: {
    method: "PUT",
    path: "/teams/:teamId/events/:eventId/availability/:memberId",
    access: "concerned",
  },
} as const satisfies RouteTable;

export const availabilityErrors = {
  answer_too_late: 409,
  answer_to_cancelled: 409,
} as const satisfies ErrorTable;
