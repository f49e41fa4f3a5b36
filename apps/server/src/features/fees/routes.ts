import type { feesRoutes } from "@fantamates/domain/contract/fees/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { writePrivately } from "../desk/private-write";
import { listFees, readFee } from "./ledger";
import { addPayment, correctPayment, deletePayment } from "./payments";
import { putFee, setTeamFee } from "./service";

export const feesHandlers: Handlers<typeof feesRoutes> = {
  listFees: ({ services, caller, query }) => listFees(services.db, caller, query.seasonId),

  setTeamFee: (call) => writeTeam(call, (write) => setTeamFee(write, call.body)),

  getFee: ({ services, caller, params, query }) =>
    readFee(services.db, caller, { ...params, ...query }),

  setFee: (call) =>
    writePrivately(call, async (write, params) => {
      const key = { ...params, ...call.query };
      await putFee(write, key, call.body.amountDue);
      return readFee(write.db, call.caller, { seasonId: write.team.seasonId, ...key });
    }),

  addPayment: (call) =>
    writePrivately(call, async (write, params) => {
      const key = { ...params, ...call.query };
      await addPayment(write, key, call.body);
      return readFee(write.db, call.caller, { seasonId: write.team.seasonId, ...key });
    }),

  correctPayment: (call) =>
    writePrivately(call, (write, params) => correctPayment(write, params, call.body)),

  deletePayment: (call) => writePrivately(call, (write, params) => deletePayment(write, params)),
};
