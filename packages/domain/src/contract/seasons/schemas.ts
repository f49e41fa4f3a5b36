import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { id, line } from "../fields";
import type { SchemasFor } from "../route";
import type { seasonsRoutes } from "./routes";

const season = z.object({
  id,
  label: z.string(),
  isCurrent: z.boolean(),
  scoredMatches: z.number(),
  champion: z
    .object({ memberId: id, name: z.string(), total: z.number() })
    .nullable()
    .describe("Null until the season ends, and if no lineup was scored in it."),
});
export type Season = z.infer<typeof season>;

export const seasonsSchemas = {
  listSeasons: {
    summary: "The team's seasons, newest first.",
    reply: z.object({ seasons: z.array(season) }),
  },
  startSeason: {
    summary: "End the season and start the next, which takes the events not yet started.",
    body: z.object({ label: line(LIMITS.seasonLabel) }),
    reply: season.pick({ id: true, label: true }),
  },
} satisfies SchemasFor<typeof seasonsRoutes>;
