import type { ErrorTable, RouteTable } from "../route";

export const feesRoutes = {} as const satisfies RouteTable;

export const feesErrors = {} as const satisfies ErrorTable;
