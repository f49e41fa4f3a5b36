import type { EventBrief } from "@fantamates/domain/contract/events/event";
import type { SelectQueryBuilder } from "kysely";

import { isoInstant } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";

/** A team's events that are neither scored nor cancelled, by start. */
export function pendingEvents(
  db: Database,
  teamId: string,
): SelectQueryBuilder<Tables & { e: Tables["events"] }, "e", EventBrief> {
  return db
    .selectFrom("events as e")
    .select((eb) => ["e.id", "e.opponent", isoInstant(eb.ref("e.starts_at")).as("startsAt")])
    .where("e.team_id", "=", teamId)
    .where("e.status", "in", ["scheduled", "locked"])
    .orderBy("e.starts_at");
}

export function listUnratedMatches(db: Database, teamId: string, now: Date): Promise<EventBrief[]> {
  return pendingEvents(db, teamId)
    .where("e.type", "=", "match")
    .where("e.starts_at", "<=", now)
    .execute();
}
