import { z } from "zod";

import { instant } from "../fields";
import { member } from "../roster/member";
import type { SchemasFor } from "../route";
import type { sidesRoutes } from "./routes";

const sidesPlayer = member
  .pick({ id: true, name: true, avatarUrl: true, role: true, cost: true })
  .extend({
    form: z.number().nullable(),
    isIn: z.boolean().describe("Answered In, or is called up and has not answered Out."),
  });
export type SidesPlayer = z.infer<typeof sidesPlayer>;

export const sidesSchemas = {
  getSidesPlayers: {
    summary: "The players to split into fair sides, with their form.",
    reply: z.object({
      startsAt: instant,
      place: z.string().nullable(),
      players: z.array(sidesPlayer),
    }),
  },
} satisfies SchemasFor<typeof sidesRoutes>;
