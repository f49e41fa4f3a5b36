import { z } from "zod";

import { teamEvent } from "../events/event";
import { invitee } from "../events/schemas";
import { id, instant, memberIds } from "../fields";
import type { SchemasFor } from "../route";
import type { callupsRoutes } from "./routes";

const candidate = invitee.extend({
  calledUpLast: z.boolean().describe("In the latest earlier call-up."),
  sentOff: z.boolean().describe("Had a red card in the previous match."),
  medicalExpired: z.boolean().describe("As of the day of this match."),
});
export type Candidate = z.infer<typeof candidate>;

const callupSheet = z.object({
  match: teamEvent,
  calledUp: z.array(id).describe("Those who have left the team since are included."),
  candidates: z.array(candidate).describe("The players, by role and then by name."),
});
export type CallupSheet = z.infer<typeof callupSheet>;

export const callupsSchemas = {
  getCallupSheet: {
    summary: "Who can be called up for a match, with their answers and what speaks against it.",
    reply: callupSheet,
  },
  setCallups: {
    summary: "Replaces a match's call-up, and tells those who were added or dropped.",
    body: z.object({
      memberIds,
      meetAt: instant.nullish().describe("Left out, it stays as it is; null removes it."),
    }),
  },
} satisfies SchemasFor<typeof callupsRoutes>;
