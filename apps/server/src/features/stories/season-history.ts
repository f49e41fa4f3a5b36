import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { isoInstant } from "../../db/expressions";
import { type Placeholders, precompile } from "../../db/precompile";
import { arrayOf, asNumber } from "../../db/rows";
import { trainingCounts } from "../attendance/training-counts";
import { teamMatches } from "../matches/match-queries";
import { joinedInTime, seasonEnd, type SeasonKey, teamSeason } from "../seasons/season-scope";
import { appearances } from "../standings/appearances";
import { managerTallies, memberStandings, tally } from "../standings/leaderboard";
import { isPickable } from "../teams/game-queries";

export const selectSeasonHistory = precompile((db, given: Placeholders<SeasonKey>) => {
  const people = memberStandings(db, given)
    .innerJoin(trainingCounts(db, given.seasonId).as("trainings"), "trainings.memberId", "m.id")
    .select([
      "m.id",
      "m.name",
      "m.avatar_url as avatarUrl",
      "m.role",
      sql<boolean>`${isPickable} or ${tally("matches_played")} > 0`.as("isPlayer"),
      tally("matches_played").as("matchesPlayed"),
      tally("goals").as("goals"),
      tally("assists").as("assists"),
      tally("score_total").as("scoreTotal"),
      "trainings.attended as trainingsAttended",
      "trainings.held as trainingsHeld",
    ])
    .where(sql<boolean>`(s.matches + s.matches_played > 0 or m.active and ${joinedInTime})`);

  const matches = teamMatches(db, given.teamId)
    .select((eb) => [
      "e.status",
      isoInstant(eb.ref("e.starts_at")).as("startsAt"),
      jsonArrayFrom(
        eb
          .selectFrom("lineups")
          .select(["membership_id as memberId", sql<number>`points`.as("value")])
          .whereRef("event_id", "=", "e.id")
          .where("points", "is not", null),
      ).as("lineups"),
      jsonArrayFrom(
        eb
          .selectFrom(appearances(db).as("a"))
          .select((a) => [
            "member_id as memberId",
            asNumber(a.ref("fanta_score")).as("value"),
            "goals",
            "assists",
          ])
          .whereRef("a.event_id", "=", "e.id"),
      ).as("appearances"),
      arrayOf(
        eb.selectFrom("match_votes").select("candidate_id").whereRef("event_id", "=", "e.id"),
      ).as("votes"),
    ])
    .where("e.season_id", "=", given.seasonId)
    .where(sql<boolean>`e.status in ('locked', 'scored')`)
    .orderBy("e.starts_at");

  return teamSeason(db, given).select([
    sql<boolean>`${seasonEnd} is not null`.as("finished"),
    jsonArrayFrom(people).as("people"),
    jsonArrayFrom(managerTallies(db, given).where("s.matches", ">", sql.lit(0))).as("managers"),
    jsonArrayFrom(matches).as("matches"),
  ]);
});

export type SeasonHistory = Awaited<ReturnType<typeof selectSeasonHistory>>[number];
