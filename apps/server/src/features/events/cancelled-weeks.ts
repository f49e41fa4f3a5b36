import type { SeriesScope } from "@fantamates/domain/rules/weekly-repeats";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { EventChange } from "./announce";
import type { StoredEvent } from "./stored-event";

/** The ids of those that were called off for a reason of their own, such as a holiday. */
export async function cancelledAlone(
  db: Database,
  events: readonly StoredEvent[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom("events")
    .select("id")
    .where("id", "=", anyOf(events.map(({ id }) => id)))
    .where("status", "=", "cancelled")
    .where("cancelled_alone", "=", true)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function noteCancellations(
  db: Database,
  changes: readonly EventChange[],
  scope: SeriesScope,
): Promise<void> {
  const ids = changes
    .filter(({ before, after }) => before.status !== "cancelled" && after.status === "cancelled")
    .map(({ after }) => after.id);
  await db
    .updateTable("events")
    .set({ cancelled_alone: scope === "one" })
    .where("id", "=", anyOf(ids))
    .execute();
}
