import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { MODIFIERS } from "../../rules/lineup";
import { cost, id, versionedSave } from "../fields";
import { matchHeader, matchPerson } from "../matches/match";
import type { SchemasFor } from "../route";
import { gameSettings } from "../teams/team";
import { lineup, savedLineup } from "./lineup";
import type { lineupsRoutes } from "./routes";

const builderPlayer = matchPerson.extend({
  cost,
  form: z.number().nullable().describe("Their mean score in the team's last five matches."),
  calledUp: z.boolean().nullable().describe("Null until there is a call-up."),
  isOut: z.boolean(),
  pickable: z.boolean().describe("False for a saved pick who has since left or become staff."),
  formerIds: z.array(id).optional().describe("Theirs before a claim, which a draft may hold."),
});
export type BuilderPlayer = z.infer<typeof builderPlayer>;

export const lineupsSchemas = {
  getLineupBuilder: {
    summary: "All that it takes to pick a lineup: rules, roster and the caller's own lineups.",
    reply: z.object({
      match: matchHeader,
      settings: gameSettings,
      players: z.array(builderPlayer),
      myLineup: savedLineup.nullable(),
      previousLineup: lineup.nullable(),
    }),
  },
  saveLineup: {
    summary: "Saves the caller's lineup, until kickoff.",
    body: z.object({
      picks: z.array(id).max(LIMITS.activeMembers),
      reserves: z.array(id).max(LIMITS.reserves).default([]),
      modifier: z.enum(MODIFIERS),
      modifierTarget: id.nullable().default(null),
      ...versionedSave,
    }),
    reply: savedLineup.pick({ version: true, totalCost: true }),
  },
  listLineups: {
    summary: "Every lineup that counts in a match. Empty before kickoff.",
    reply: z.object({ lineups: z.array(savedLineup.extend({ memberId: id })) }),
  },
} satisfies SchemasFor<typeof lineupsRoutes>;
