import { z } from "zod";

import { eventBrief } from "../events/event";
import { memberFee, money } from "../fees/schemas";
import { seasonQuery } from "../fields";
import { memberMedical } from "../medical/schemas";
import type { SchemasFor } from "../route";
import type { deskRoutes } from "./routes";

const todos = z.object({
  matchesToRate: z.array(eventBrief),
  callupsToSend: z.array(eventBrief).describe("Matches of the coming week with nobody called up."),
  trainingsToRecord: z.array(eventBrief).describe("Of the last two weeks, with no attendance."),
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
