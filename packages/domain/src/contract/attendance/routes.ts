import type { ErrorTable, RouteTable } from "../route";

export const attendanceRoutes = {} as const satisfies RouteTable;

export const attendanceErrors = {} as const satisfies ErrorTable;
