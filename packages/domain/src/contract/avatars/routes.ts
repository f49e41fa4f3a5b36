import type { ErrorTable, RouteTable } from "../route";

export const avatarsRoutes = {} as const satisfies RouteTable;

export const avatarsErrors = {} as const satisfies ErrorTable;
