import {
  type AliasableExpression,
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
} from "kysely";

import { databaseNow, rowCount } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";
import { wasAwayAt } from "../roster/time-away";

type Aliased = Tables & { training: Tables["events"]; trainee: Tables["memberships"] };

const about = expressionBuilder<Aliased, "training" | "trainee">();

export const isTraining = about.and([
  about("training.type", "=", sql.lit("training")),
  about("training.status", "!=", sql.lit("cancelled")),
]);

export const wasHeld = about.or([
  about("training.starts_at", "<=", databaseNow),
  about.exists(
    about
      .selectFrom("attendance")
      .select("event_id")
      .whereRef("attendance.event_id", "=", "training.id"),
  ),
]);

/** A past training that was entered after they joined still counts: the coach is catching up. */
export function wasNotInTeam(
  joinedAt: Expression<Date>,
  away: Expression<string>,
): AliasableExpression<boolean> {
  return about
    .or([
      about("training.starts_at", "<", joinedAt).and("training.created_at", "<", joinedAt),
      wasAwayAt(away, about.ref("training.starts_at")),
    ])
    .$castTo<boolean>();
}

interface TrainingCount {
  memberId: string;
  attended: number;
  held: number;
}

/** Trainings attended and held, for each of `memberships as trainee` that the caller narrows it to. */
export function trainingCounts(
  db: Database,
  seasonId: string | Expression<string>,
): SelectQueryBuilder<Tables & { trainee: Tables["memberships"] }, "trainee", TrainingCount> {
  const counted = about
    .selectFrom("events as training")
    .leftJoin("attendance as own", (join) =>
      join.onRef("own.event_id", "=", "training.id").onRef("own.membership_id", "=", "trainee.id"),
    )
    .select(rowCount)
    .whereRef("training.team_id", "=", "trainee.team_id")
    .where("training.season_id", "=", seasonId)
    .where(isTraining);
  const attended = counted.where("own.present", "=", true);
  const held = counted.where((eb) =>
    eb.or([
      eb("own.present", "is not", null),
      eb.and([wasHeld, eb.not(wasNotInTeam(eb.ref("trainee.joined_at"), eb.ref("trainee.away")))]),
    ]),
  );

  return db
    .selectFrom("memberships as trainee")
    .select([
      "trainee.id as memberId",
      attended.$asScalar().as("attended"),
      held.$asScalar().as("held"),
    ]);
}
