import type { formationsRoutes } from "@fantamates/domain/contract/formations/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { ADMINS_ONLY } from "../live/team-change";
import { deleteFormation, readBoard, saveFormation } from "./service";

export const formationsHandlers: Handlers<typeof formationsRoutes> = {
  listFormations: ({ services, caller, params }) =>
    readBoard(services.db, caller.teamId, params.matchId),

  saveFormation: (call) =>
    writeTeam(call, (write) => saveFormation(write, call.params, call.body), ADMINS_ONLY),

  deleteFormation: (call) =>
    writeTeam(call, (write) => deleteFormation(write, call.params), ADMINS_ONLY),
};
