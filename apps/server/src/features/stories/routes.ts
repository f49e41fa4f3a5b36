import { ApiError } from "@fantamates/domain/contract/api-error";
import type { storiesRoutes } from "@fantamates/domain/contract/stories/routes";

import type { Handlers } from "../../http/handler";
import { seasonAsked } from "../seasons/season-scope";
import { readMatchStories } from "./match-stories";
import { selectSeasonHistory } from "./season-history";
import { tellSeason } from "./season-stories";

export const storiesHandlers: Handlers<typeof storiesRoutes> = {
  getMatchStories: readMatchStories,

  async getSeasonStories(call) {
    const [history] = await selectSeasonHistory(call.services.db, seasonAsked(call));
    if (!history) throw new ApiError("not_found");
    return tellSeason(history, call.caller);
  },
};
