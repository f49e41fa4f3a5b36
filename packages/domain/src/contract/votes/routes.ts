import type { ErrorTable, RouteTable } from "../route";

export const votesRoutes = {
  castVote: { method: "PUT", path: "/teams/:teamId/matches/:matchId/vote", access: "member" },
} as const satisfies RouteTable;

export const votesErrors = {
  vote_closed: 409,
  vote_for_self: 422,
  vote_not_a_candidate: 422,
} as const satisfies ErrorTable;
