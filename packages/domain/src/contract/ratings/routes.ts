import type { ErrorTable, RouteTable } from "../route";

export const ratingsRoutes = {} as const satisfies RouteTable;

export const ratingsErrors = {} as const satisfies ErrorTable;
