import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { id, onePerMember, steppedNumber, versionedSave, wholeNumber } from "../fields";
import { matchHeader, matchPerson, matchResult } from "../matches/match";
import type { SchemasFor } from "../route";
import { gameSettings } from "../teams/team";
import type { ratingsRoutes } from "./routes";

const counter = wholeNumber({ min: 0, max: LIMITS.counter });

const rating = z.object({
  memberId: id,
  played: z.boolean(),
  vote: steppedNumber(LIMITS.vote).nullable().default(null),
  goals: counter.default(0),
  assists: counter.default(0),
  yellow: z.boolean().default(false),
  red: z.boolean().default(false),
  ownGoals: counter.default(0),
  goalsConceded: counter.nullable().default(null).describe("A keeper's 0 is a clean sheet."),
  penaltiesSaved: counter.default(0),
  penaltiesMissed: counter.default(0),
});
export type Rating = z.infer<typeof rating>;

const sheetPlayer = matchPerson.extend({
  calledUp: z.boolean(),
  isOut: z.boolean().describe("They answered Out, or are staff and not called up."),
});
export type SheetPlayer = z.infer<typeof sheetPlayer>;

export const ratingsSchemas = {
  getRatingsSheet: {
    summary: "Who can be rated in a match, its scoring table and the ratings published so far.",
    reply: z.object({
      match: matchHeader,
      result: matchResult.nullable(),
      scoring: gameSettings.shape.scoring,
      players: z.array(sheetPlayer),
      ratings: z.array(rating),
      version: z.number(),
    }),
  },
  publishRatings: {
    summary: "Publishes or corrects a match's ratings. Anyone who played is also called up.",
    body: z.object({
      ratings: onePerMember(rating, 2 * LIMITS.activeMembers),
      result: matchResult.nullish().describe("Null clears it; left out, it stays."),
      ...versionedSave,
    }),
    reply: z.object({ version: z.number() }),
  },
} satisfies SchemasFor<typeof ratingsRoutes>;
