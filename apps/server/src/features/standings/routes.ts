import type { standingsRoutes } from "@fantamates/domain/contract/standings/routes";

import type { Handlers } from "../../http/handler";
import { seasonAsked } from "../seasons/season-scope";
import { readLeaderboard } from "./leaderboard";
import { readMemberStats } from "./member-stats";

export const standingsHandlers: Handlers<typeof standingsRoutes> = {
  getLeaderboard: async (call) => ({
    rows: await readLeaderboard(call.services.db, seasonAsked(call)),
  }),

  getMemberStats: (call) =>
    readMemberStats(call.services.db, { ...seasonAsked(call), memberId: call.params.memberId }),
};
