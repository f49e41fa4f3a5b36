import { ApiError } from "@fantamates/domain/contract/api-error";
import type { CalendarEntry, EventDetail } from "@fantamates/domain/contract/events/schemas";
import { sql } from "kysely";

import { rowCount } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { listInvitees } from "../availability/invitees";
import { requireSeason } from "../seasons/season-scope";
import { presentEvent, selectEvents } from "./stored-event";

export async function listCalendar(
  db: Database,
  { teamId, memberId, now }: MemberCaller,
  seasonId: string,
): Promise<CalendarEntry[]> {
  const rows = await selectEvents(db, teamId)
    .select((eb) => [
      eb
        .selectFrom("availability")
        .select("answer")
        .whereRef("event_id", "=", "events.id")
        .where("membership_id", "=", memberId)
        .as("answer"),
      eb
        .selectFrom("callups")
        .select(sql<boolean>`bool_or(membership_id = ${memberId})`.as("isNamed"))
        .whereRef("event_id", "=", "events.id")
        .as("calledUp"),
      eb
        .selectFrom("availability")
        .innerJoin("memberships", "memberships.id", "membership_id")
        .select(rowCount)
        .whereRef("event_id", "=", "events.id")
        .where("answer", "=", "in")
        .where("active", "=", true)
        .$asScalar()
        .as("inCount"),
    ])
    .where("season_id", "=", seasonId)
    .orderBy("starts_at")
    .orderBy("id")
    .execute();
  if (rows.length === 0) await requireSeason(db, { teamId, seasonId });

  return rows.map(({ answer, calledUp, inCount, ...event }) => ({
    ...presentEvent(event, now),
    answer,
    calledUp,
    inCount,
  }));
}

export async function readEvent(
  db: Database,
  caller: MemberCaller,
  eventId: string,
): Promise<EventDetail> {
  const { following, ...event } = await selectEvents(db, caller.teamId)
    .select((eb) =>
      eb
        .selectFrom("events as later")
        .select(rowCount)
        .whereRef("later.season_id", "=", "events.season_id")
        .whereRef("later.series_id", "=", "events.series_id")
        .whereRef("later.starts_at", ">", "events.starts_at")
        .$asScalar()
        .as("following"),
    )
    .where("id", "=", eventId)
    .executeTakeFirstOrThrow(() => new ApiError("event_not_found"));

  const invitees = await listInvitees(db, caller, eventId);
  return { ...presentEvent(event, caller.now), following, invitees };
}
