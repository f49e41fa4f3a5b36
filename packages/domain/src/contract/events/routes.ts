import type { ErrorTable, RouteTable } from "../route";

export const eventsRoutes = {} as const satisfies RouteTable;

export const eventsErrors = {} as const satisfies ErrorTable;
