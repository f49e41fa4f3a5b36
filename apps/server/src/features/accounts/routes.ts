import type { accountsRoutes } from "@fantamates/domain/contract/accounts/routes";

import type { Handlers } from "../../http/handler";
import { listMemberships } from "../teams/memberships";
import { asUser, ownAccount, writeAccount } from "./account";
import { confirmEmailChange, requestEmailChange } from "./address-change";
import {
  confirmEmail,
  confirmEmailWithPassword,
  correctEmail,
  resendConfirmation,
} from "./confirmations";
import { deleteAccount, teamsNeedingSuccessor } from "./deletion";
import { requestMagicLink } from "./magic-links";
import { verifyMagicLink } from "./magic-sign-in";
import { gatherOwnData } from "./own-data";
import { login, proveOwnership, setPassword } from "./passwords";
import { changeProfile } from "./profile";
import { register } from "./register";
import { refreshSession, revokeAllSessions, revokeByKey, revokeFamily } from "./sessions";

export const accountsHandlers: Handlers<typeof accountsRoutes> = {
  register,
  login,
  requestMagicLink,
  verifyMagicLink,
  setPassword,
  correctEmail,
  resendConfirmation,
  confirmEmail,
  confirmEmailWithPassword,
  requestEmailChange,
  confirmEmailChange,

  getOperator: async ({ services }) => services.settings.operator,

  refreshSession: ({ services, body }) => refreshSession(services.db, body.refreshToken),

  signOut: (call) =>
    writeAccount(call, (write) =>
      call.body.everywhere ? revokeAllSessions(write.db, write.account.id) : revokeFamily(write),
    ),

  signOutByKey: ({ services, body }) => revokeByKey(services.db, body.key),

  async getMe(call) {
    const [account, memberships] = await Promise.all([
      ownAccount(call),
      listMemberships(call.services.db, call.caller.userId),
    ]);
    return { user: asUser(account), memberships };
  },

  updateProfile: (call) => writeAccount(call, (write) => changeProfile(write, call.body)),

  downloadOwnData: async (call) => gatherOwnData(call.services.db, await ownAccount(call)),

  getDeletionObstacles: async ({ services, caller }) => ({
    lastAdminOf: await teamsNeedingSuccessor(services.db, caller.userId),
  }),

  async deleteAccount(call) {
    // Someone with no password may have lost their mailbox too, and must still be able to leave.
    if ((await ownAccount(call)).password_hash) await proveOwnership(call, call.body.password);
    await writeAccount(call, deleteAccount);
  },
};
