import type { deskRoutes } from "@fantamates/domain/contract/desk/routes";

import type { Handlers } from "../../http/handler";
import { readFee } from "../fees/ledger";
import { readMedical } from "../medical/standing";
import { setExemptions } from "./exemptions";
import { writePrivately } from "./private-write";
import { readTodos } from "./todos";

export const deskHandlers: Handlers<typeof deskRoutes> = {
  getTodos: ({ services, caller }) => readTodos(services.db, caller),

  getPaperwork: async ({ services: { db }, caller, params: { memberId }, query }) => ({
    fee: await readFee(db, caller, { memberId, ...query }),
    medical: await readMedical(db, caller, memberId),
  }),

  setExemptions: (call) =>
    writePrivately(call, (write, params) => setExemptions(write, params.memberId, call.body)),
};
