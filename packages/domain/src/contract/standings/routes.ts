import type { RouteTable } from "../route";

export const standingsRoutes = {
  getLeaderboard: { method: "GET", path: "/teams/:teamId/leaderboard", access: "member" },
  getMemberStats: {
    method: "GET",
    path: "/teams/:teamId/members/:memberId/stats",
    access: "member",
  },
} as const satisfies RouteTable;
