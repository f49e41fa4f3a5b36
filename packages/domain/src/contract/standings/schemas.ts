import { z } from "zod";

import { id, seasonQuery } from "../fields";
import { member } from "../roster/member";
import type { SchemasFor } from "../route";
import type { standingsRoutes } from "./routes";

const average = z.number().nullable();

const leaderboardRow = member.pick({ name: true, avatarUrl: true, active: true }).extend({
  rank: z.number(),
  memberId: id,
  total: z.number(),
  matches: z.number(),
  average,
  movement: z.number().describe("Places gained in the latest scored match."),
});
export type LeaderboardRow = z.infer<typeof leaderboardRow>;

const memberStats = z.object({
  member,
  trainingsAttended: z.number(),
  trainingsHeld: z.number(),
  matchesPlayed: z.number(),
  goals: z.number(),
  assists: z.number(),
  averageRating: average,
  playerAverage: average,
  recentScores: z
    .array(z.number().nullable())
    .describe("As a player in the last ten scored matches, oldest first; null if they sat out."),
  rank: z.number().nullable(),
  managerAverage: average,
  fantasyTotal: z.number(),
});
export type MemberStats = z.infer<typeof memberStats>;

export const standingsSchemas = {
  getLeaderboard: {
    summary: "A season's managers by total points.",
    query: seasonQuery,
    reply: z.object({ rows: z.array(leaderboardRow) }),
  },
  getMemberStats: {
    summary: "A member's season, as a player and as a manager.",
    query: seasonQuery,
    reply: memberStats,
  },
} satisfies SchemasFor<typeof standingsRoutes>;
