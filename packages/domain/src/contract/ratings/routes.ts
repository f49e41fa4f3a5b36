import type { ErrorTable, RouteTable } from "../route";

export const ratingsRoutes = {
  getRatingsSheet: {
    method: "GET",
    path: "/teams/:teamId/matches/:matchId/ratings",
    access: "admin",
  },
  publishRatings: {
    method: "PUT",
    path: "/teams/:teamId/matches/:matchId/ratings",
    access: "admin",
  },
} as const satisfies RouteTable;

export const ratingsErrors = {
  rating_missing: 422,
  rating_needs_vote: 422,
} as const satisfies ErrorTable;
