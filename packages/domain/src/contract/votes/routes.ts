import type { ErrorTable, RouteTable } from "../route";

export const votesRoutes = {} as const satisfies RouteTable;

export const votesErrors = {} as const satisfies ErrorTable;
