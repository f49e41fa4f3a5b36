import { ApiError } from "@fantamates/domain/contract/api-error";
import type { MemberStats } from "@fantamates/domain/contract/standings/schemas";
import { averageOf } from "@fantamates/domain/rules/points";
import { rankManagers } from "@fantamates/domain/rules/ranking";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import { batched } from "../../db/batched";
import type { Placeholders } from "../../db/precompile";
import type { Database } from "../../db/tables";
import { trainingCounts } from "../attendance/training-counts";
import { MEMBER_COLUMNS } from "../roster/queries";
import { type SeasonKey, teamSeason } from "../seasons/season-scope";
import { managerTallies, memberStandings, tally } from "./leaderboard";
import { RECENT_MATCHES } from "./rebuild";

type StatsKey = SeasonKey & { memberId: string };

const selectStats = batched(
  { teamId: "uuid", seasonId: "uuid", memberId: "uuid" },
  (db, given: Placeholders<StatsKey>) => {
    const theirs = memberStandings(db, given).where("m.id", "=", given.memberId);
    const totals = theirs.select([
      tally("team_matches").as("teamMatches"),
      tally("matches").as("lineups"),
      tally("total").as("points"),
      tally("matches_played").as("played"),
      tally("goals").as("goals"),
      tally("assists").as("assists"),
      tally("vote_total").as("votes"),
      tally("score_total").as("scores"),
      "s.recent_scores as recent",
    ]);
    const trainings = trainingCounts(db, given.seasonId).where("trainee.id", "=", given.memberId);
    return teamSeason(db, given).select([
      jsonObjectFrom(theirs.select(MEMBER_COLUMNS)).as("member"),
      jsonObjectFrom(totals).$notNull().as("totals"),
      jsonObjectFrom(trainings).$notNull().as("trainings"),
      jsonArrayFrom(managerTallies(db, given)).as("managers"),
    ]);
  },
);

export async function readMemberStats(db: Database, key: StatsKey): Promise<MemberStats> {
  const [season] = await selectStats(db, key);
  if (!season) throw new ApiError("not_found");
  const { member, totals, trainings, managers } = season;
  if (!member) throw new ApiError("member_not_found");

  const place = rankManagers(managers).findIndex(({ memberId }) => memberId === member.id);
  const shown = Math.min(totals.teamMatches, RECENT_MATCHES);
  return {
    member,
    trainingsAttended: trainings.attended,
    trainingsHeld: trainings.held,
    matchesPlayed: totals.played,
    goals: totals.goals,
    assists: totals.assists,
    averageRating: averageOf(totals.votes, totals.played),
    playerAverage: averageOf(totals.scores, totals.played),
    recentScores: Array.from({ length: shown }, (_, at) => totals.recent?.[shown - at] ?? null),
    rank: totals.lineups > 0 ? place + 1 : null,
    managerAverage: averageOf(totals.points, totals.lineups),
    fantasyTotal: totals.points,
  };
}
