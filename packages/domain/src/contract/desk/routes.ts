import type { ErrorTable, RouteTable } from "../route";

export const deskRoutes = {} as const satisfies RouteTable;

export const deskErrors = {} as const satisfies ErrorTable;
