import type { medicalRoutes } from "@fantamates/domain/contract/medical/routes";

import type { Handlers } from "../../http/handler";
import { writePrivately } from "../desk/private-write";
import { addCheck, correctCheck, deleteCheck } from "./checks";
import { listMedical, readMedical } from "./standing";

export const medicalHandlers: Handlers<typeof medicalRoutes> = {
  listMedical: async ({ services, caller }) => ({
    members: await listMedical(services.db, caller),
  }),

  getMedical: ({ services, caller, params }) => readMedical(services.db, caller, params.memberId),

  addMedicalCheck: (call) =>
    writePrivately(call, async (write) => {
      await addCheck(write, call.params.memberId, call.body);
      return readMedical(write.db, call.caller, call.params.memberId);
    }),

  correctMedicalCheck: (call) =>
    writePrivately(call, (write) => correctCheck(write, call.params, call.body)),

  deleteMedicalCheck: (call) => writePrivately(call, (write) => deleteCheck(write, call.params)),
};
