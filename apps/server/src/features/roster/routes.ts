import type { rosterRoutes } from "@fantamates/domain/contract/roster/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { endMembership, restoreMember } from "./departures";
import { addPlayer, updateMember, updatePlayers } from "./edit-members";
import { readPriceList, readRoster } from "./read-roster";

export const rosterHandlers: Handlers<typeof rosterRoutes> = {
  async listMembers({ services, caller }) {
    const { members, former } = await readRoster(services.db, caller.teamId);
    return { members, former: caller.isAdmin ? former : [] };
  },

  addMember: (call) => writeTeam(call, (write) => addPlayer(write, call.body)),

  updatePlayers: (call) => writeTeam(call, (write) => updatePlayers(write, call.body.changes)),

  updateMember: (call) =>
    writeTeam(call, (write) => updateMember(write, call.params.memberId, call.body)),

  removeMember(call) {
    const { memberId } = call.params;
    const how = memberId === call.caller.memberId ? "left" : "removed";
    const audience = { wholeTeam: true, memberId };
    return writeTeam(call, (write) => endMembership(write, memberId, how), audience);
  },

  restoreMember: (call) => writeTeam(call, (write) => restoreMember(write, call.params.memberId)),

  async getPriceList({ services, caller }) {
    return { players: await readPriceList(services.db, caller.teamId) };
  },
};
