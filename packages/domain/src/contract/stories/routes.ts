import type { ErrorTable, RouteTable } from "../route";

export const storiesRoutes = {} as const satisfies RouteTable;

export const storiesErrors = {} as const satisfies ErrorTable;
