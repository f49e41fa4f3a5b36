import type { ErrorTable, RouteTable } from "../route";

export const callupsRoutes = {} as const satisfies RouteTable;

export const callupsErrors = {} as const satisfies ErrorTable;
