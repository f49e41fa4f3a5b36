import type { ErrorTable, RouteTable } from "../route";

export const rosterRoutes = {
  listMembers: { method: "GET", path: "/teams/:teamId/members", access: "member" },
  addMember: { method: "POST", path: "/teams/:teamId/members", access: "admin", status: 201 },
  updatePlayers: { method: "PATCH", path: "/teams/:teamId/members", access: "admin" },
  updateMember: { method: "PATCH", path: "/teams/:teamId/members/:memberId", access: "admin" },
  removeMember: { method: "DELETE", path: "/teams/:teamId/members/:memberId", access: "concerned" },
  restoreMember: {
    method: "POST",
    path: "/teams/:teamId/members/:memberId/restore",
    access: "admin",
  },
  getPriceList: { method: "GET", path: "/teams/:teamId/prices", access: "admin" },
} as const satisfies RouteTable;

export const rosterErrors = {
  cost_locked: 409,
  last_admin: 409,
  member_left: 409,
  admin_needs_account: 422,
  team_full: 422,
} as const satisfies ErrorTable;
