import type { ErrorTable, RouteTable } from "../route";

export const lineupsRoutes = {} as const satisfies RouteTable;

export const lineupsErrors = {} as const satisfies ErrorTable;
