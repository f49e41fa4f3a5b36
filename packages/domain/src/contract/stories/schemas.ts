import { z } from "zod";

import { AWARD_KINDS } from "../../rules/awards";
import { id, seasonQuery } from "../fields";
import { lineup } from "../lineups/lineup";
import { matchPerson } from "../matches/match";
import type { SchemasFor } from "../route";
import { leaders, matchVote } from "../votes/schemas";
import type { storiesRoutes } from "./routes";

const award = leaders.extend({ kind: z.enum(AWARD_KINDS) });

const playerRecord = matchPerson.extend({
  isPlayer: z.boolean().describe("False for staff who never played."),
  matchesPlayed: z.number(),
  goals: z.number(),
  assists: z.number(),
  average: z.number().nullable(),
  trainingsAttended: z.number(),
  trainingsHeld: z.number(),
});
export type PlayerRecord = z.infer<typeof playerRecord>;

const seasonStories = z.object({
  people: z.array(playerRecord),
  race: z.object({
    kickoffs: z.array(z.string()),
    managers: z
      .array(z.object({ memberId: id, gaps: z.array(z.number()) }))
      .describe(
        "The leaders and the caller, with their gap to first place after each scored match.",
      ),
  }),
  finished: z.boolean().describe("Until a season or month is over, its awards may change hands."),
  awards: z.array(award),
  months: z.array(z.object({ month: z.string(), finished: z.boolean(), awards: z.array(award) })),
});
export type SeasonStories = z.infer<typeof seasonStories>;

export const storiesSchemas = {
  getMatchStories: {
    summary: "After kickoff: the vote, the most picked player and the best possible lineup.",
    reply: z.object({
      vote: matchVote,
      mostPicked: leaders.nullable(),
      bestLineup: lineup
        .omit({ reserves: true })
        .extend({ totalCost: z.number(), modifierEffect: z.number(), points: z.number() })
        .nullable()
        .describe("At the prices of kickoff."),
    }),
  },
  getSeasonStories: {
    summary: "A season's player tables, title race and awards.",
    query: seasonQuery,
    reply: seasonStories,
  },
} satisfies SchemasFor<typeof storiesRoutes>;
