import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { id, onePerMember } from "../fields";
import { member } from "../roster/member";
import type { SchemasFor } from "../route";
import type { claimsRoutes } from "./routes";

const pendingClaim = z.object({
  joiner: member,
  player: member,
  suggested: z.boolean().describe("The joiner has not answered, but is named like the player."),
});
export type PendingClaim = z.infer<typeof pendingClaim>;

export const claimsSchemas = {
  getOwnClaim: {
    summary: "The players without an account, and the one whom the caller says they are.",
    reply: z.object({
      players: z.array(member).describe("Those named like the caller come first."),
      claimedId: id.nullable().describe("Waiting for an admin."),
      worthAsking: z.boolean().describe("The caller may be one of them, and has not answered."),
    }),
  },
  setOwnClaim: {
    summary: "Say which player without an account is oneself; null for none, or to withdraw.",
    body: z.object({ playerId: id.nullable() }),
  },
  listClaims: {
    summary: "Who may be on the roster twice and waits for an admin, in order of joining.",
    reply: z.object({ claims: z.array(pendingClaim) }),
  },
  declineClaim: { summary: "Turn down this member's claim." },
  linkMember: {
    summary:
      "Make a member and a player without an account one, claimed or not. The player's id stays.",
    body: z.object({ playerId: id }),
    reply: member,
  },
  linkMembers: {
    summary: "Link several members to their players, all or none.",
    body: z.object({
      links: onePerMember(z.object({ memberId: id, playerId: id }), LIMITS.activeMembers),
    }),
  },
} satisfies SchemasFor<typeof claimsRoutes>;
