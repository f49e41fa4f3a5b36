import { z } from "zod";

import { id } from "../fields";
import { member } from "../roster/member";
import type { SchemasFor } from "../route";
import type { claimsRoutes } from "./routes";

const pendingClaim = z.object({ joiner: member, player: member });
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
    summary: "The claims that wait for an admin, oldest first.",
    reply: z.object({ claims: z.array(pendingClaim) }),
  },
  declineClaim: { summary: "Turn down this member's claim." },
  linkMember: {
    summary:
      "Make a member and a player without an account one, claimed or not. The player's id stays.",
    body: z.object({ playerId: id }),
    reply: member,
  },
} satisfies SchemasFor<typeof claimsRoutes>;
