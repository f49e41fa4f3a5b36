import type { ErrorTable, RouteTable } from "../route";

export const matchesRoutes = {
  listMatches: { method: "GET", path: "/teams/:teamId/matches", access: "member" },
  getMatch: { method: "GET", path: "/teams/:teamId/matches/:matchId", access: "member" },
} as const satisfies RouteTable;

export const matchesErrors = {
  match_cancelled: 409,
  match_not_started: 409,
  match_already_scored: 409,
} as const satisfies ErrorTable;
