import { z } from "zod";

import { VOTE_PHASES } from "../../rules/match-vote";
import { id } from "../fields";
import type { SchemasFor } from "../route";
import type { votesRoutes } from "./routes";

export const leaders = z.object({ memberIds: z.array(id), value: z.number() });

export const matchVote = z.object({
  phase: z.enum(VOTE_PHASES),
  closesAt: z.string(),
  candidates: z.array(id).describe("Whom the caller may vote for."),
  myVote: id.nullable(),
  votesCast: z.number(),
  winners: leaders.nullable().describe("With their number of votes, once the vote has closed."),
});
export type MatchVote = z.infer<typeof matchVote>;

export const votesSchemas = {
  castVote: {
    summary: "Casts or changes the caller's secret vote for the player of the match.",
    body: z.object({ memberId: id }),
  },
} satisfies SchemasFor<typeof votesRoutes>;
