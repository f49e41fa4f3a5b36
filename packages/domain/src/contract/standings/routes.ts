import type { ErrorTable, RouteTable } from "../route";

export const standingsRoutes = {} as const satisfies RouteTable;

export const standingsErrors = {} as const satisfies ErrorTable;
