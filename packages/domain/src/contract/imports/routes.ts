import type { ErrorTable, RouteTable } from "../route";

export const importsRoutes = {} as const satisfies RouteTable;

export const importsErrors = {} as const satisfies ErrorTable;
