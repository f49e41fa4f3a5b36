import { z } from "zod";

import { ANSWERS } from "../../rules/availability";
import { LINEUP_STATUSES } from "../../rules/lineup";
import { BONUS_KINDS } from "../../rules/player-score";
import { id, seasonQuery } from "../fields";
import { savedLineup } from "../lineups/lineup";
import type { SchemasFor } from "../route";
import { gameSettings } from "../teams/team";
import { matchHeader, matchPerson, matchResult } from "./match";
import type { matchesRoutes } from "./routes";

const matchSummary = matchHeader.extend({
  place: z.string().nullable(),
  meetAt: z.string().nullable(),
  result: matchResult.nullable(),
  calledUp: z.boolean().nullable().describe("Null until there is a call-up, and after kickoff."),
  answer: z.enum(ANSWERS).nullable().describe("The caller's availability, before kickoff."),
  lineupStatus: z.enum(LINEUP_STATUSES),
  needsResave: z.boolean(),
  joinedLater: z.boolean().describe("Its lineups had locked before the caller joined."),
  points: z.number().nullable().describe("Null until scored; then 0 with no lineup."),
  rank: z.number().nullable().describe("The caller's place in this match."),
  managerCount: z.number().describe("How many lineups were scored."),
});
export type MatchSummary = z.infer<typeof matchSummary>;

const scoredRating = z.object({
  memberId: id,
  played: z.boolean(),
  vote: z.number().nullable(),
  bonuses: z.array(z.object({ kind: z.enum(BONUS_KINDS), count: z.number(), points: z.number() })),
  fantaScore: z.number(),
});

const matchManager = z.object({
  memberId: id,
  points: z.number().nullable(),
  rank: z.number().nullable(),
});

const matchDetail = matchSummary.extend({
  people: z.array(matchPerson).describe("Everyone whom the match's ids name, by name."),
  note: z.string().nullable(),
  reason: z.string().nullable().describe("What the caller added to their answer."),
  callups: z.array(id),
  myLineup: savedLineup.nullable(),
  lineupVoided: z
    .boolean()
    .describe("The caller saved a lineup that no longer counted at kickoff."),
  managers: z
    .array(matchManager)
    .describe("Who has a lineup, best first. Before kickoff only admins get it."),
  average: z.number().nullable(),
  ratings: z.array(scoredRating),
  ratingsVersion: z.number(),
  modifiers: gameSettings.shape.modifiers,
});
export type MatchDetail = z.infer<typeof matchDetail>;

export const matchesSchemas = {
  listMatches: {
    summary: "A season's matches by kickoff, with the caller's lineup status and points.",
    query: seasonQuery,
    reply: z.object({ matches: z.array(matchSummary) }),
  },
  getMatch: {
    summary: "A match with its call-up, the caller's lineup and, once scored, every score.",
    reply: matchDetail,
  },
} satisfies SchemasFor<typeof matchesRoutes>;
