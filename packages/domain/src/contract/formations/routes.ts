import type { ErrorTable, RouteTable } from "../route";

export const formationsRoutes = {} as const satisfies RouteTable;

export const formationsErrors = {} as const satisfies ErrorTable;
