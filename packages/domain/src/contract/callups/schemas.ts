import { z } from "zod";

import { instant, memberIds } from "../fields";
import type { SchemasFor } from "../route";
import type { callupsRoutes } from "./routes";

export const callupsSchemas = {
  setCallups: {
    summary: "Replaces a match's call-up, and tells those who were added or dropped.",
    body: z.object({
      memberIds,
      meetAt: instant.nullish().describe("Left out, it stays as it is; null removes it."),
    }),
  },
} satisfies SchemasFor<typeof callupsRoutes>;
