import { z } from "zod";

import { MODIFIERS, type Lineup } from "../../rules/lineup";
import { id } from "../fields";

export const lineup = z.object({
  picks: z.array(id),
  reserves: z.array(id),
  modifier: z.enum(MODIFIERS),
  modifierTarget: id.nullable(),
}) satisfies z.ZodType<Lineup>;

export const savedLineup = lineup.extend({
  version: z.number(),
  totalCost: z.number(),
  targetCost: z.number().nullable().describe("What the modifier's target cost when saved."),
  needsResave: z.boolean(),
  carriedOver: z.boolean(),
  substitutions: z.array(z.object({ out: id, in: id })),
  modifierEffect: z.number().nullable(),
  points: z.number().nullable(),
});
export type SavedLineup = z.infer<typeof savedLineup>;
