import { z } from "zod";

import { ANSWERS } from "../../rules/availability";
import { optionalLine } from "../fields";
import type { SchemasFor } from "../route";
import type { availabilityRoutes } from "./routes";

export const availabilitySchemas = {
  setAvailability: {
    summary: "Answers In or Out for a member. Once the event has started, only an admin can.",
    body: z.object({
      answer: z.enum(ANSWERS).nullable().describe("Null takes the answer back."),
      reason: optionalLine.describe("Shown only to admins and that member."),
    }),
  },
} satisfies SchemasFor<typeof availabilityRoutes>;
