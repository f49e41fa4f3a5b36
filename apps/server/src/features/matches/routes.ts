import { ApiError } from "@fantamates/domain/contract/api-error";
import type { matchesRoutes } from "@fantamates/domain/contract/matches/routes";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { averageOf, sumPoints } from "@fantamates/domain/rules/points";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { batched } from "../../db/batched";
import type { Placeholders } from "../../db/precompile";
import type { Handlers } from "../../http/handler";
import { withoutScore } from "../lineups/stored-lineups";
import { byName } from "../roster/queries";
import { seasonAsked, type SeasonKey, teamSeason } from "../seasons/season-scope";
import { selectMatchDetail } from "./match-detail";
import { matchSummaries } from "./match-summaries";
import { readMatch, readSettled } from "./read-settled";

const selectSeasonMatches = batched(
  { teamId: "uuid", seasonId: "uuid", memberId: "uuid" },
  (db, given: Placeholders<SeasonKey & { memberId: string }>) =>
    teamSeason(db, given).select(
      jsonArrayFrom(
        matchSummaries(db, given).where("e.season_id", "=", given.seasonId).orderBy("e.starts_at"),
      ).as("matches"),
    ),
);

/** Before kickoff only admins learn who has saved, and a cancelled match has no scores. */
function visiblePart(match: MatchDetail, isAdmin: boolean): MatchDetail {
  if (match.status === "scheduled" && !isAdmin) return { ...match, managers: [] };
  if (match.status !== "cancelled") return match;
  return { ...match, managers: [], ratings: [], myLineup: withoutScore(match.myLineup) };
}

export const matchesHandlers: Handlers<typeof matchesRoutes> = {
  async listMatches(call) {
    const key = { ...seasonAsked(call), memberId: call.caller.memberId };
    const matches = await readSettled(call, async () => {
      const [season] = await selectSeasonMatches(call.services.db, key);
      if (!season) throw new ApiError("not_found");
      return season.matches;
    });
    return { matches };
  },

  async getMatch(call) {
    const match = await readMatch(call, selectMatchDetail);
    const points = match.managers.map((manager) => manager.points ?? 0);
    const average = match.status === "scored" ? averageOf(sumPoints(points), points.length) : null;
    match.people.sort(byName);
    return visiblePart({ ...match, average }, call.caller.isAdmin);
  },
};
