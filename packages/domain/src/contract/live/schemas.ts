import { z } from "zod";

import type { SchemasFor } from "../route";
import type { liveRoutes } from "./routes";

export const liveSchemas = {
  getHealth: {
    summary: "Answers 200 while the database does.",
    reply: z.object({ status: z.literal("ok") }),
  },
  streamChanges: {
    summary: "Server-sent events, one for each change that the caller may see.",
  },
} satisfies SchemasFor<typeof liveRoutes>;
