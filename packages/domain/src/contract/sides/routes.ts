import type { RouteTable } from "../route";

export const sidesRoutes = {
  getSidesPlayers: { method: "GET", path: "/teams/:teamId/events/:eventId/sides", access: "admin" },
} as const satisfies RouteTable;
