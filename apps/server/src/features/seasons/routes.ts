import type { seasonsRoutes } from "@fantamates/domain/contract/seasons/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { listSeasons } from "./queries";
import { startSeason } from "./service";

export const seasonsHandlers: Handlers<typeof seasonsRoutes> = {
  async listSeasons({ services, caller }) {
    return { seasons: await listSeasons(services.db, caller) };
  },

  startSeason: (call) => writeTeam(call, (write) => startSeason(write, call.body.label)),
};
