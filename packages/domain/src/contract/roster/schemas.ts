import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { cost, id, onePerMember, personName, role, versionedSave } from "../fields";
import type { SchemasFor } from "../route";
import { member } from "./member";
import type { rosterRoutes } from "./routes";

const rosterMember = member.extend({ costLocked: z.boolean() });
export type RosterMember = z.infer<typeof rosterMember>;

const formerMember = member.extend({
  removed: z.boolean().describe("By an admin; otherwise they left by choice."),
});
export type FormerMember = z.infer<typeof formerMember>;

const listedPlayer = rosterMember.extend({
  average: z.number().nullable().describe("As a player, in the last season in which they played."),
});
export type ListedPlayer = z.infer<typeof listedPlayer>;

const roleAndCost = z.object({ role, cost }).partial();

const newPlayer = roleAndCost.extend({ name: personName, isStaff: z.boolean().optional() });
export type NewPlayer = z.infer<typeof newPlayer>;

const playerChange = roleAndCost.extend({ memberId: id });
export type PlayerChange = z.infer<typeof playerChange>;

export const rosterSchemas = {
  listMembers: {
    summary: "The team's members, by name.",
    reply: z.object({
      members: z.array(rosterMember),
      former: z.array(formerMember).describe("Empty unless the caller is an admin."),
    }),
  },
  addMember: {
    summary: "Add a player who has no account.",
    body: newPlayer.extend({ saveId: versionedSave.saveId }),
    reply: member,
  },
  updatePlayers: {
    summary: "Set the roles or costs of many players, all or none.",
    body: z.object({
      changes: onePerMember(playerChange, LIMITS.activeMembers),
    }),
  },
  updateMember: {
    summary: "Change a member. A name given here holds in this team alone.",
    body: newPlayer.extend({ isAdmin: z.boolean() }).partial(),
    reply: member,
  },
  removeMember: {
    summary: "Remove a member, whose history stays. Naming oneself is leaving the team.",
  },
  restoreMember: { summary: "Bring a removed member back, without admin rights.", reply: member },
  getPriceList: {
    summary: "Those who can be picked, with the averages that suggested prices go by.",
    reply: z.object({ players: z.array(listedPlayer) }),
  },
} satisfies SchemasFor<typeof rosterRoutes>;
