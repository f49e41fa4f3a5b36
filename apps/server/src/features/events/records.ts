import type { EventRecords } from "@fantamates/domain/contract/events/schemas";
import { sql } from "kysely";

import { anyOf, rowCount } from "../../db/expressions";
import type { Database } from "../../db/tables";

type RecordTable =
  | "lineups"
  | "ratings"
  | "callups"
  | "trial_formations"
  | "attendance"
  | "availability";

/** What hangs on these events, and how many of them have been locked. */
export async function countRecords(
  db: Database,
  events: readonly { id: string }[],
): Promise<EventRecords & { locked: number }> {
  const ids = anyOf(events.map(({ id }) => id));
  const countOf = (table: RecordTable) =>
    db.selectFrom(table).select(rowCount).where("event_id", "=", ids).$asScalar();

  return db
    .selectFrom("events")
    .select([
      sql<number>`count(locked_at)::int`.as("locked"),
      countOf("lineups").as("lineups"),
      countOf("ratings").as("ratings"),
      countOf("callups").as("callups"),
      countOf("trial_formations").as("formations"),
      countOf("attendance").as("attendance"),
      countOf("availability").as("answers"),
    ])
    .where("id", "=", ids)
    .executeTakeFirstOrThrow();
}
