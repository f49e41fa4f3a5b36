import type { RouteTable } from "../route";

export const storiesRoutes = {
  getMatchStories: {
    method: "GET",
    path: "/teams/:teamId/matches/:matchId/stories",
    access: "member",
  },
  getSeasonStories: { method: "GET", path: "/teams/:teamId/stories", access: "member" },
} as const satisfies RouteTable;
