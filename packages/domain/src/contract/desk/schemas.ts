import { z } from "zod";

import { memberFee, money } from "../fees/schemas";
import { id, seasonQuery } from "../fields";
import { memberMedical } from "../medical/schemas";
import type { SchemasFor } from "../route";
import type { deskRoutes } from "./routes";

const dueEvent = z.object({ id, startsAt: z.string(), opponent: z.string().nullable() });

const todos = z.object({
  matchesToRate: z.array(dueEvent),
  callupsToSend: z.array(dueEvent).describe("Matches of the coming week with nobody called up."),
  trainingsToRecord: z.array(dueEvent).describe("Of the last two weeks, with no attendance."),
  medicals: z.object({ expired: z.number(), expiring: z.number(), missing: z.number() }),
  fees: z.object({ debtors: z.number(), owed: z.array(money) }).describe("Over all seasons."),
  pendingClaims: z.number(),
});
export type Todos = z.infer<typeof todos>;

export const deskSchemas = {
  getTodos: {
    summary: "What needs an admin now. It leaves out the records that the team does not keep.",
    reply: todos,
  },
  getPaperwork: {
    summary: "A member's fee and medical status together.",
    query: seasonQuery,
    reply: z.object({ fee: memberFee, medical: memberMedical }),
  },
  setExemptions: {
    summary: "Leaves a member out of whole-team fees or medical warnings, or takes them back in.",
    body: z.object({ fees: z.boolean().optional(), medical: z.boolean().optional() }),
  },
} satisfies SchemasFor<typeof deskRoutes>;
