import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { id, line } from "../fields";
import type { SchemasFor } from "../route";
import type { seasonsRoutes } from "./routes";

const season = z.object({ id, label: z.string() });

export const seasonsSchemas = {
  startSeason: {
    summary: "End the season and start the next, which takes the events not yet started.",
    body: z.object({ label: line(LIMITS.seasonLabel) }),
    reply: season,
  },
} satisfies SchemasFor<typeof seasonsRoutes>;
