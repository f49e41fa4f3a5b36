import type { EventRecords } from "@fantamates/domain/contract/events/schemas";
import { sql } from "kysely";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";

type RecordTable = "lineups" | "ratings" | "callups" | "attendance" | "availability";

/** What hangs on these events, and how many of them have been locked. */
export async function countRecords(
  db: Database,
  events: readonly { id: string }[],
): Promise<EventRecords & { locked: number }> {
  const ids = anyOf(events.map(({ id }) => id));
  const count = sql<number>`count(*)::int`.as("count");
  const rowsOf = (table: RecordTable) =>
    db.selectFrom(table).select(count).where("event_id", "=", ids).$asScalar();

  const counts = await db
    .selectFrom("events")
    .select([
      sql<number>`count(locked_at)::int`.as("locked"),
      rowsOf("lineups").as("lineups"),
      rowsOf("ratings").as("ratings"),
      rowsOf("callups").as("callups"),
      rowsOf("attendance").as("attendance"),
      rowsOf("availability").as("answers"),
    ])
    .where("id", "=", ids)
    .executeTakeFirstOrThrow();
  return { ...counts, events: events.length };
}
