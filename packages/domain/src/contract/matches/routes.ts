import type { ErrorTable, RouteTable } from "../route";

export const matchesRoutes = {} as const satisfies RouteTable;

export const matchesErrors = {} as const satisfies ErrorTable;
