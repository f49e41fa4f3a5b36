import type { teamsRoutes } from "@fantamates/domain/contract/teams/routes";

import type { Handlers } from "../../http/handler";
import { requestLanguage } from "../../http/request-input";
import { writeTeam } from "../../team-lock/lock-team";
import { ADMINS_ONLY } from "../live/team-change";
import { deleteTeam, updateDetails } from "./details";
import { createTeam, joinTeam } from "./enter-team";
import { renewInviteCode, tryInviteCode } from "./invite-codes";
import { readMembership } from "./memberships";
import { openTransferWindow, updateSettings } from "./settings";
import { readTeamSetup } from "./setup";

export const teamsHandlers: Handlers<typeof teamsRoutes> = {
  createTeam: ({ services, caller, body }) =>
    services.db.transaction().execute((db) => createTeam(db, caller.userId, body)),

  getInvitation: (call) => tryInviteCode(call, call.query.code),

  async joinTeam(call) {
    const team = await tryInviteCode(call, call.body.code);
    return call.services.db
      .transaction()
      .execute((db) => joinTeam(db, call.caller.userId, team.id));
  },

  updateTeam: (call) =>
    writeTeam(call, async (write) => {
      await updateDetails(write, call.body);
      return (await readMembership(write.db, call.caller)).team;
    }),

  deleteTeam: (call) => writeTeam(call, deleteTeam),

  // Phones' JavaScript engine cannot list these itself.
  async getTeamOptions({ http }) {
    const names = new Intl.DisplayNames(requestLanguage(http), { type: "currency" });
    return {
      timeZones: Intl.supportedValuesOf("timeZone"),
      currencies: Intl.supportedValuesOf("currency").map((code) => ({
        code,
        name: names.of(code) ?? code,
      })),
    };
  },

  renewInviteCode: (call) => writeTeam(call, renewInviteCode, ADMINS_ONLY),

  getTeamSetup: ({ services, caller }) => readTeamSetup(services.db, caller),

  updateSettings: (call) =>
    writeTeam(call, async (write) => {
      await updateSettings(write, call.body);
      return (await readMembership(write.db, call.caller)).team;
    }),

  openTransferWindow: (call) => writeTeam(call, openTransferWindow),
};
