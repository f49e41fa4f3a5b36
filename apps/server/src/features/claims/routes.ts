import type { claimsRoutes } from "@fantamates/domain/contract/claims/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { ADMINS_ONLY, adminsAnd } from "../live/team-change";
import { declineClaim, setClaim } from "./answers";
import { linkMember } from "./link";
import { pendingClaims, readOwnClaim } from "./queries";

export const claimsHandlers: Handlers<typeof claimsRoutes> = {
  getOwnClaim: ({ services, caller }) => readOwnClaim(services.db, caller),

  setOwnClaim: (call) =>
    writeTeam(
      call,
      (write) => setClaim(write, call.caller.memberId, call.body.playerId),
      ADMINS_ONLY,
    ),

  listClaims: async ({ services, caller }) => ({
    claims: await pendingClaims(services.db, caller.teamId),
  }),

  declineClaim(call) {
    const { memberId } = call.params;
    return writeTeam(call, (write) => declineClaim(write, memberId), adminsAnd(memberId));
  },

  linkMember: (call) =>
    writeTeam(call, (write) =>
      linkMember(write, { joinerId: call.params.memberId, playerId: call.body.playerId }),
    ),

  linkMembers: (call) =>
    writeTeam(call, async (write) => {
      for (const { memberId: joinerId, playerId } of call.body.links)
        await linkMember(write, { joinerId, playerId });
    }),
};
