import { z } from "zod";

import { POSITIONS } from "../../rules/formation";
import { LIMITS } from "../../rules/limits";
import { eventBrief } from "../events/event";
import { id, line, onePerMember } from "../fields";
import { matchPerson } from "../matches/match";
import type { SchemasFor } from "../route";
import type { formationsRoutes } from "./routes";

const formationDetails = z.object({
  name: line({ min: 1, max: 40 }),
  items: onePerMember(
    z.object({ memberId: id, position: z.enum(POSITIONS) }),
    LIMITS.activeMembers,
  ).describe("From left to right within each position."),
});

const trialFormation = formationDetails.extend({ id, updatedAt: z.string() });

const formationBoard = z.object({
  match: eventBrief,
  players: z.array(matchPerson).describe("Those called up."),
  formations: z.array(trialFormation).describe("Each holds exactly those now called up."),
});
export type FormationBoard = z.infer<typeof formationBoard>;

export const formationsSchemas = {
  listFormations: { summary: "A match's trial formations, oldest first.", reply: formationBoard },
  saveFormation: {
    summary: "Creates or replaces a trial formation, under an id that the caller chooses.",
    body: formationDetails,
  },
  deleteFormation: { summary: "Deletes a trial formation." },
} satisfies SchemasFor<typeof formationsRoutes>;
