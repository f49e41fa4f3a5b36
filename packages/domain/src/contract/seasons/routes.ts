import type { ErrorTable, RouteTable } from "../route";

export const seasonsRoutes = {
  listSeasons: { method: "GET", path: "/teams/:teamId/seasons", access: "member" },
  startSeason: { method: "POST", path: "/teams/:teamId/seasons", access: "admin", status: 201 },
} as const satisfies RouteTable;

export const seasonsErrors = { season_label_taken: 422 } as const satisfies ErrorTable;
