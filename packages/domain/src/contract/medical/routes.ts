import type { ErrorTable, RouteTable } from "../route";

export const medicalRoutes = {} as const satisfies RouteTable;

export const medicalErrors = {} as const satisfies ErrorTable;
