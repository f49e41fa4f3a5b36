import type { ErrorTable, RouteTable } from "../route";

export const exportsRoutes = {} as const satisfies RouteTable;

export const exportsErrors = {} as const satisfies ErrorTable;
