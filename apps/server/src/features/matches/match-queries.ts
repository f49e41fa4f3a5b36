import type { EventStatus } from "@fantamates/domain/rules/event-status";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";

import { type Id, isoInstant } from "../../db/expressions";
import { arrayOf } from "../../db/rows";
import type { Database, Tables } from "../../db/tables";

export interface MatchKey {
  teamId: string;
  matchId: string;
}

export interface Kickoff {
  status: EventStatus;
  startsAt: string;
}

/** Selects a `MatchHeader` from `events as e`. */
export const MATCH_HEADER = [
  "e.id",
  "e.status",
  isoInstant(sql.ref<Date>("e.starts_at")).as("startsAt"),
  "e.opponent",
] as const;

export function teamMatches(
  db: Database,
  teamId: Id,
): SelectQueryBuilder<Tables & { e: Tables["events"] }, "e", object> {
  return db
    .selectFrom("events as e")
    .where("e.team_id", "=", teamId)
    .where("e.type", "=", sql.lit("match"));
}

export function callupsOf(db: Database, matchId: Id): RawBuilder<string[]> {
  return arrayOf(db.selectFrom("callups").select("membership_id").where("event_id", "=", matchId));
}
