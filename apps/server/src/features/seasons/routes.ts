import type { seasonsRoutes } from "@fantamates/domain/contract/seasons/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { startSeason } from "./service";

export const seasonsHandlers: Handlers<typeof seasonsRoutes> = {
  startSeason: (call) => writeTeam(call, (write) => startSeason(write, call.body.label)),
};
