import type { ErrorTable, RouteTable } from "../route";

export const lineupsRoutes = {
  getLineupBuilder: {
    method: "GET",
    path: "/teams/:teamId/matches/:matchId/lineup",
    access: "member",
  },
  saveLineup: { method: "PUT", path: "/teams/:teamId/matches/:matchId/lineup", access: "member" },
  listLineups: { method: "GET", path: "/teams/:teamId/matches/:matchId/lineups", access: "member" },
} as const satisfies RouteTable;

export const lineupsErrors = {
  lineup_locked: 409,
  lineup_repeated: 422,
  lineup_unavailable: 422,
  lineup_size: 422,
  lineup_slots: 422,
  lineup_budget: 422,
  lineup_target: 422,
  lineup_reserves: 422,
} as const satisfies ErrorTable;
