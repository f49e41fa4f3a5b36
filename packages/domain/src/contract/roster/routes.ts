import type { ErrorTable, RouteTable } from "../route";

export const rosterRoutes = {} as const satisfies RouteTable;

export const rosterErrors = {} as const satisfies ErrorTable;
