import { ApiError } from "@fantamates/domain/contract/api-error";
import type { LeaderboardRow } from "@fantamates/domain/contract/standings/schemas";
import { averageOf } from "@fantamates/domain/rules/points";
import { rankManagers, type Tally } from "@fantamates/domain/rules/ranking";
import { type Nullable, type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { batched } from "../../db/batched";
import type { Id } from "../../db/expressions";
import type { Placeholders } from "../../db/precompile";
import type { Database, Tables } from "../../db/tables";
import { joinedInTime, type SeasonKey, teamSeason } from "../seasons/season-scope";

type Joined = Tables & { m: Tables["memberships"]; s: Nullable<Tables["standings"]> };

/** A column of `standings as s`, inside JSON. Someone who joined after the latest match has no row. */
export function tally(column: keyof Tables["standings"]): RawBuilder<number> {
  return sql`coalesce(${sql.ref(`s.${column}`)}, 0)`;
}

export function memberStandings(
  db: Database,
  { teamId, seasonId }: SeasonKey<Id>,
): SelectQueryBuilder<Joined, "m" | "s", object> {
  return db
    .selectFrom("memberships as m")
    .leftJoin("standings as s", (join) =>
      join.onRef("s.membership_id", "=", "m.id").on("s.season_id", "=", seasonId),
    )
    .where("m.team_id", "=", teamId);
}

/** Who is on the leaderboard, in the order they joined. It goes inside a `teamSeason` query. */
export function managerTallies(
  db: Database,
  season: SeasonKey<Id>,
): SelectQueryBuilder<Joined, "m" | "s", Tally> {
  return memberStandings(db, season)
    .select(["m.id as memberId", tally("total").as("total"), tally("best").as("best")])
    .where(sql<boolean>`(s.matches > 0 or m.active and m.user_id is not null and ${joinedInTime})`)
    .orderBy("m.joined_at");
}

const selectLeaderboard = batched(
  { teamId: "uuid", seasonId: "uuid" },
  (db, given: Placeholders<SeasonKey>) =>
    teamSeason(db, given).select(
      jsonArrayFrom(
        managerTallies(db, given).select([
          "m.name",
          "m.avatar_url as avatarUrl",
          "m.active",
          tally("matches").as("matches"),
          tally("previous_total").as("totalBefore"),
          tally("previous_best").as("bestBefore"),
        ]),
      ).as("managers"),
    ),
);

export async function readLeaderboard(db: Database, key: SeasonKey): Promise<LeaderboardRow[]> {
  const [season] = await selectLeaderboard(db, key);
  if (!season) throw new ApiError("not_found");

  const { managers } = season;
  const before = rankManagers(
    managers.map((row) => ({
      memberId: row.memberId,
      total: row.totalBefore,
      best: row.bestBefore,
    })),
  );
  const hadTable = before.some(({ total }) => total !== 0);
  const placesBefore = new Map(hadTable ? before.map((row, place) => [row.memberId, place]) : []);

  return rankManagers(managers).map(
    ({ memberId, name, avatarUrl, active, total, matches }, place) => ({
      rank: place + 1,
      memberId,
      name,
      avatarUrl,
      active,
      total,
      matches,
      average: averageOf(total, matches),
      movement: (placesBefore.get(memberId) ?? place) - place,
    }),
  );
}
