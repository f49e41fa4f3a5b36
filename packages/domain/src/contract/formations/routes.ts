import type { ErrorTable, RouteTable } from "../route";

const FORMATIONS = "/teams/:teamId/matches/:matchId/formations";

export const formationsRoutes = {
  listFormations: { method: "GET", path: FORMATIONS, access: "admin" },
  saveFormation: { method: "PUT", path: `${FORMATIONS}/:formationId`, access: "admin" },
  deleteFormation: { method: "DELETE", path: `${FORMATIONS}/:formationId`, access: "admin" },
} as const satisfies RouteTable;

export const formationsErrors = {
  formation_not_found: 404,
  formation_not_called_up: 422,
  too_many_formations: 422,
} as const satisfies ErrorTable;
