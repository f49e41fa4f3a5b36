import type { ErrorTable, RouteTable } from "../route";

export const accountsRoutes = {
  register: { method: "POST", path: "/auth/register", access: "public", status: 201 },
  login: { method: "POST", path: "/auth/login", access: "public" },
  refreshSession: { method: "POST", path: "/auth/refresh", access: "public" },
  signOut: { method: "POST", path: "/auth/logout", access: "user" },
  getMe: { method: "GET", path: "/me", access: "user" },
} as const satisfies RouteTable;

export const accountsErrors = {} as const satisfies ErrorTable;
