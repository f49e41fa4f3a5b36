import { ApiError } from "@fantamates/domain/contract/api-error";
import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { type EventType, matchStatusAt } from "@fantamates/domain/rules/event-status";
import type { SeriesScope } from "@fantamates/domain/rules/weekly-repeats";
import type { SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../../db/tables";

/** Outside the team's lock, a match past kickoff may still be stored as `scheduled`. */
export interface StoredEvent extends Omit<TeamEvent, "startsAt" | "meetAt"> {
  seasonId: string;
  startsAt: Date;
  meetAt: Date | null;
}

export function selectEvents(
  db: Database,
  teamId: string,
): SelectQueryBuilder<Tables, "events", StoredEvent> {
  return db
    .selectFrom("events")
    .select([
      "id",
      "season_id as seasonId",
      "type",
      "status",
      "starts_at as startsAt",
      "length_minutes as lengthMinutes",
      "meet_at as meetAt",
      "opponent",
      "place",
      "note",
      "series_id as seriesId",
    ])
    .where("team_id", "=", teamId);
}

export function requireEvent(
  db: Database,
  teamId: string,
  eventId: string,
  type?: EventType,
): Promise<StoredEvent> {
  return selectEvents(db, teamId)
    .where((eb) => eb.and({ id: eventId, type }))
    .executeTakeFirstOrThrow(() => new ApiError("event_not_found"));
}

/** The later events of its weekly repeat, when the scope takes them in. */
export async function followingEvents(
  db: Database,
  teamId: string,
  event: StoredEvent,
  scope: SeriesScope,
): Promise<StoredEvent[]> {
  if (scope === "one" || !event.seriesId) return [];
  return selectEvents(db, teamId)
    .where("season_id", "=", event.seasonId)
    .where("series_id", "=", event.seriesId)
    .where("starts_at", ">", event.startsAt)
    .orderBy("starts_at")
    .execute();
}

/** The event as the API shows it at `now`. */
export function presentEvent(stored: StoredEvent, now: Date): TeamEvent {
  const { seasonId: _seasonId, status, startsAt, meetAt, ...details } = stored;
  return {
    ...details,
    status: details.type === "match" ? matchStatusAt(status, startsAt, now) : status,
    startsAt: startsAt.toISOString(),
    meetAt: meetAt?.toISOString() ?? null,
  };
}
