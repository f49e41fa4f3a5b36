import type { RouteTable } from "../route";

export const callupsRoutes = {
  getCallupSheet: {
    method: "GET",
    path: "/teams/:teamId/matches/:matchId/callups",
    access: "admin",
  },
  setCallups: { method: "PUT", path: "/teams/:teamId/matches/:matchId/callups", access: "admin" },
} as const satisfies RouteTable;
