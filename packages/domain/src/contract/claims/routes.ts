import type { ErrorTable, RouteTable } from "../route";

export const claimsRoutes = {
  getOwnClaim: { method: "GET", path: "/teams/:teamId/claim", access: "member" },
  setOwnClaim: { method: "PUT", path: "/teams/:teamId/claim", access: "member" },
  listClaims: { method: "GET", path: "/teams/:teamId/claims", access: "admin" },
  declineClaim: { method: "DELETE", path: "/teams/:teamId/claims/:memberId", access: "admin" },
  linkMember: { method: "POST", path: "/teams/:teamId/members/:memberId/link", access: "admin" },
  linkMembers: { method: "POST", path: "/teams/:teamId/links", access: "admin" },
} as const satisfies RouteTable;

export const claimsErrors = {
  player_has_account: 409,
  member_has_no_account: 409,
} as const satisfies ErrorTable;
