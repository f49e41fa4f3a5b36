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
    writePrivately(call, async (write, params) => {
      await addCheck(write, params.memberId, call.body);
      return readMedical(write.db, call.caller, params.memberId);
    }),

  correctMedicalCheck: (call) =>
    writePrivately(call, (write, params) => correctCheck(write, params, call.body)),

  deleteMedicalCheck: (call) => writePrivately(call, (write, params) => deleteCheck(write, params)),
};
