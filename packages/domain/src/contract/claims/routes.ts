import type { ErrorTable, RouteTable } from "../route";

export const claimsRoutes = {} as const satisfies RouteTable;

export const claimsErrors = {} as const satisfies ErrorTable;
