import type { ErrorTable, RouteTable } from "../route";

export const teamsRoutes = {} as const satisfies RouteTable;

export const teamsErrors = {} as const satisfies ErrorTable;
