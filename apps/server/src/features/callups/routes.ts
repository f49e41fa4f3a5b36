import type { callupsRoutes } from "@fantamates/domain/contract/callups/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { setCallups } from "./service";
import { readCallupSheet } from "./sheet";

export const callupsHandlers: Handlers<typeof callupsRoutes> = {
  getCallupSheet: ({ services, caller, params }) =>
    readCallupSheet(services.db, caller, params.matchId),
  setCallups: (call) =>
    writeTeam(call, (write) => setCallups(write, call.params.matchId, call.body)),
};
