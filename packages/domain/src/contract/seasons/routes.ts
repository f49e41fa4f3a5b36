import type { ErrorTable, RouteTable } from "../route";

export const seasonsRoutes = {} as const satisfies RouteTable;

export const seasonsErrors = {} as const satisfies ErrorTable;
