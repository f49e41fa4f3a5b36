import { type Expression, expressionBuilder, type RawBuilder, sql } from "kysely";

import { databaseNow } from "../../db/expressions";
import type { Tables } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { wasAwayAt } from "../roster/time-away";

/**
 * The latest kickoff that holds a team's settings locked, or null while they are open.
 * A member who joined after it has not been through a kickoff, so their cost is still open.
 * Given a member's `away`, it passes over the kickoffs for which they were out of the team.
 */
export function lockingKickoff(
  teamId: Expression<string>,
  away?: Expression<string>,
): RawBuilder<Date | null> {
  // Every write settles due matches first, so nobody joined since a kickoff still `scheduled`.
  const lockedAt = sql<Date>`case when kicked.status = 'scheduled' then ${databaseNow} else kicked.locked_at end`;
  const latest = expressionBuilder<Tables>()
    .selectFrom("teams as owner")
    .innerJoin("seasons as running", "running.id", "owner.season_id")
    .innerJoin("events as kicked", "kicked.season_id", "running.id")
    .select((eb) => eb.fn.max(lockedAt).as("lockedAt"))
    .where("owner.id", "=", teamId)
    .where("kicked.type", "=", sql.lit("match"))
    .where("kicked.starts_at", "<=", databaseNow)
    .where("kicked.status", "!=", sql.lit("cancelled"))
    .where((eb) =>
      eb.or([
        eb("kicked.status", "!=", sql.lit("scored")),
        eb("running.window_opened_at", "is", null),
        eb("running.window_opened_at", "<", lockedAt),
      ]),
    );
  return sql`${away ? latest.where((eb) => eb.not(wasAwayAt(away, lockedAt))) : latest}`;
}

export async function areSettingsLocked({ db, team }: TeamWrite): Promise<boolean> {
  const { kickoff } = await db
    .selectNoFrom((eb) => lockingKickoff(eb.val(team.id)).as("kickoff"))
    .executeTakeFirstOrThrow();
  return kickoff !== null;
}
