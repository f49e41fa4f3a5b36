import type { MatchResult } from "@fantamates/domain/contract/matches/match";
import type { MatchScores } from "@fantamates/domain/rules/match-score";
import { sql } from "kysely";

import { type Placeholders, precompile } from "../../db/precompile";
import { excluded, type JsonRow, rowsOf } from "../../db/rows";
import type { Database } from "../../db/tables";
import { rememberReply, type SaveKey } from "../matches/accepted-saves";
import type { MatchKey } from "../matches/match-queries";

interface Publication extends MatchKey, SaveKey {
  result: MatchResult | null;
  reply: { version: number };
}

const RATING_COLUMNS = [
  "played",
  "vote",
  "goals",
  "assists",
  "yellow",
  "red",
  "own_goals",
  "goals_conceded",
  "penalties_saved",
  "penalties_missed",
  "bonuses",
  "fanta_score",
] as const;

const replaceRatings = precompile((db, given: Placeholders<MatchKey & { rows: string }>) =>
  db
    .with("rated", (cte) => cte.selectFrom(rowsOf("ratings", given.rows).as("row")).selectAll())
    .with("called", (cte) =>
      cte
        .insertInto("callups")
        .columns(["event_id", "membership_id"])
        .expression(
          cte
            .selectFrom("rated")
            .select(["event_id", "membership_id"])
            .where((eb) => eb.ref("played")),
        )
        .onConflict((conflict) => conflict.doNothing()),
    )
    .with("frozen", (cte) =>
      cte
        .insertInto("match_players")
        .columns(["event_id", "membership_id", "role", "cost", "pickable"])
        .expression(
          cte
            .selectFrom("rated")
            .innerJoin("memberships as m", "m.id", "rated.membership_id")
            .select(["rated.event_id", "m.id", "m.role", "m.cost", sql.lit(false).as("pickable")])
            .where("m.team_id", "=", given.teamId),
        )
        .onConflict((conflict) => conflict.doNothing()),
    )
    .with("dropped", (cte) =>
      cte
        .deleteFrom("ratings")
        .where("event_id", "=", given.matchId)
        .where("membership_id", "not in", cte.selectFrom("rated").select("membership_id")),
    )
    .insertInto("ratings")
    .expression((eb) => eb.selectFrom("rated").selectAll())
    .onConflict((conflict) =>
      conflict.columns(["event_id", "membership_id"]).doUpdateSet(excluded(RATING_COLUMNS)),
    ),
);

const storePoints = precompile(
  (db, given: Placeholders<Publication & { rows: string; version: number; managers: number }>) =>
    db
      .with("remembered", (cte) => rememberReply(cte, "ratings", given))
      .with("sheet", (cte) =>
        cte
          .updateTable("match_sheets")
          .set({
            ratings_version: given.version,
            manager_count: given.managers,
            result: given.result,
          })
          .where("event_id", "=", given.matchId),
      )
      .with("event", (cte) =>
        cte
          .updateTable("events")
          .set({ status: "scored" })
          .where("id", "=", given.matchId)
          .where("status", "=", "locked"),
      )
      .updateTable("lineups as l")
      .from(rowsOf("lineups", given.rows).as("scored"))
      .set((eb) => ({
        substitutions: eb.ref("scored.substitutions"),
        modifier_effect: eb.ref("scored.modifier_effect"),
        points: eb.ref("scored.points"),
        rank: eb.ref("scored.rank"),
      }))
      .where("l.event_id", "=", given.matchId)
      .whereRef("l.id", "=", "scored.id"),
);

/** Replaces a match's ratings and points. Whoever played is called up, and keeps their role from now on. */
export async function storeScores(
  db: Database,
  publication: Publication,
  scores: MatchScores,
): Promise<void> {
  const { matchId, reply } = publication;
  const ratings = scores.ratings.map(({ memberId, performance, score }): JsonRow<"ratings"> => ({
    event_id: matchId,
    membership_id: memberId,
    played: performance.played,
    vote: performance.vote,
    goals: performance.goals,
    assists: performance.assists,
    yellow: performance.yellow,
    red: performance.red,
    own_goals: performance.ownGoals,
    goals_conceded: performance.goalsConceded,
    penalties_saved: performance.penaltiesSaved,
    penalties_missed: performance.penaltiesMissed,
    bonuses: score.bonuses,
    fanta_score: score.fantaScore,
  }));
  const lineups = scores.lineups.map(({ modifierEffect, ...lineup }): JsonRow<"lineups"> => ({
    ...lineup,
    modifier_effect: modifierEffect,
  }));

  await replaceRatings(db, { ...publication, rows: JSON.stringify(ratings) });
  await storePoints(db, {
    ...publication,
    rows: JSON.stringify(lineups),
    version: reply.version,
    managers: lineups.length,
  });
}
