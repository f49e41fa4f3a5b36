import type { ErrorTable, RouteTable } from "../route";

export const availabilityRoutes = {} as const satisfies RouteTable;

export const availabilityErrors = {} as const satisfies ErrorTable;
