import type { RouteTable } from "../route";

export const deskRoutes = {
  getTodos: { method: "GET", path: "/teams/:teamId/todos", access: "admin" },
  getPaperwork: {
    method: "GET",
    path: "/teams/:teamId/members/:memberId/paperwork",
    access: "concerned",
  },
  setExemptions: {
    method: "PATCH",
    path: "/teams/:teamId/members/:memberId/exemptions",
    access: "admin",
  },
} as const satisfies RouteTable;
