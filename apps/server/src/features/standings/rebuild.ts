import { type Expression, sql } from "kysely";

import { type Placeholders, precompile } from "../../db/precompile";
import { excluded } from "../../db/rows";
import type { TeamWrite } from "../../team-lock/team-write";
import type { SeasonKey } from "../seasons/season-scope";
import { appearances } from "./appearances";

export const RECENT_MATCHES = 10;
const FORM_MATCHES = 5;

const TALLIES = [
  "matches",
  "total",
  "best",
  "previous_total",
  "previous_best",
  "matches_played",
  "goals",
  "assists",
  "vote_total",
  "score_total",
] as const;
const COLUMNS = [...TALLIES, "form", "recent_scores", "team_matches"] as const;

const anyMemberOf = (teamId: Expression<string>): Expression<string> =>
  sql`any(array(select id from memberships where team_id = ${teamId}))`;

const rebuild = precompile((db, given: Placeholders<SeasonKey>) =>
  db
    .with("scored", (cte) =>
      cte
        .selectFrom("events")
        .select(["id", sql<number>`row_number() over (order by starts_at desc, id)`.as("ago")])
        .where("season_id", "=", given.seasonId)
        .where("type", "=", sql.lit("match"))
        .where("status", "=", sql.lit("scored")),
    )
    // Read by member, a team's history is a few index pages. Read by match, it is hundreds.
    .with(
      (cte) => cte("fielded").materialized(),
      () =>
        db
          .selectFrom("lineups")
          .select(["event_id", "membership_id", "points"])
          .where("membership_id", "=", anyMemberOf(given.teamId))
          .where((eb) => eb.ref("counts")),
    )
    .with(
      (cte) => cte("appeared").materialized(),
      () => appearances(db).where("r.membership_id", "=", anyMemberOf(given.teamId)),
    )
    .with("managed", (cte) =>
      cte
        .selectFrom("scored")
        .innerJoin("fielded as l", "l.event_id", "scored.id")
        .select(({ fn }) => [
          "l.membership_id",
          fn.countAll().as("matches"),
          fn.sum("points").as("total"),
          fn.max("points").as("best"),
          fn.sum("points").filterWhere("ago", ">", sql.lit(1)).as("previous_total"),
          fn.max("points").filterWhere("ago", ">", sql.lit(1)).as("previous_best"),
        ])
        .groupBy("l.membership_id"),
    )
    .with("played", (cte) =>
      cte
        .selectFrom("scored")
        .innerJoin("appeared as a", "a.event_id", "scored.id")
        .select(({ fn }) => {
          const lately = fn.avg("fanta_score").filterWhere("ago", "<=", sql.lit(FORM_MATCHES));
          return [
            "a.member_id",
            fn.countAll().as("matches_played"),
            fn.sum("goals").as("goals"),
            fn.sum("assists").as("assists"),
            fn.sum("vote").as("vote_total"),
            fn.sum("fanta_score").as("score_total"),
            // Someone who has been out for a while goes by their season.
            fn.coalesce(lately, fn.avg("fanta_score")).as("form"),
            fn
              .agg("jsonb_object_agg", ["ago", "fanta_score"])
              .filterWhere("ago", "<=", sql.lit(RECENT_MATCHES))
              .as("recent_scores"),
          ];
        })
        .groupBy("a.member_id"),
    )
    .insertInto("standings")
    .columns(["season_id", "membership_id", ...COLUMNS])
    .expression((eb) =>
      eb
        .selectFrom("memberships as m")
        .leftJoin("managed", "managed.membership_id", "m.id")
        .leftJoin("played", "played.member_id", "m.id")
        .select([
          given.seasonId.as("season_id"),
          "m.id",
          ...TALLIES.map((tally) => sql`coalesce(${sql.ref(tally)}, 0)`.as(tally)),
          "played.form",
          "played.recent_scores",
          sql`(select count(*) from scored)`.as("team_matches"),
        ])
        .where("m.team_id", "=", given.teamId),
    )
    .onConflict((conflict) =>
      conflict.columns(["season_id", "membership_id"]).doUpdateSet(excluded(COLUMNS)),
    ),
);

/** Recomputes a season's totals from its scored matches. Ranks are left to the reader. */
export async function rebuildStandings({ db, team }: TeamWrite, seasonId: string): Promise<void> {
  await rebuild(db, { teamId: team.id, seasonId });
}
