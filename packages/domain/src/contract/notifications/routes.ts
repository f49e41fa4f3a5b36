import type { ErrorTable, RouteTable } from "../route";

export const notificationsRoutes = {} as const satisfies RouteTable;

export const notificationsErrors = {} as const satisfies ErrorTable;
