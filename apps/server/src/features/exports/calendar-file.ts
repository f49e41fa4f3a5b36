import { ApiError } from "@fantamates/domain/contract/api-error";
import { endOf } from "@fantamates/domain/rules/event-times";
import type { Language } from "@fantamates/domain/rules/languages";
import { eventScreen } from "@fantamates/domain/rules/notices/screens";
import { toLocal } from "@fantamates/domain/rules/zoned-time";
import type { TFunction } from "i18next";
import ical, { type ICalEventData, ICalEventStatus } from "ical-generator";
import { sql } from "kysely";

import type { Services } from "../../services";
import { translators } from "../../translate";
import { selectEvents, type StoredEvent } from "../events/stored-event";

interface CalendarScope {
  teamId: string;
  language: Language;
  /** One event alone. Without it: the season's, and those of the past year. */
  eventId?: string;
}

const REFRESH_SECONDS = 3600;

function entryOf(
  event: StoredEvent,
  team: { name: string; timeZone: string },
  t: TFunction,
): ICalEventData {
  const { id, type, startsAt, meetAt, opponent, place, note } = event;
  const meeting =
    meetAt && t("exports.calendar.meet", { time: toLocal(meetAt, team.timeZone).time });
  return {
    id: `${id}@fantamates`,
    start: startsAt,
    end: endOf(event),
    summary: t(`exports.calendar.${opponent ? "versus" : type}`, { team: team.name, opponent }),
    location: place,
    description: [meeting, note].filter(Boolean).join("\n") || null,
    status: event.status === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

export async function writeCalendar(
  { db, settings }: Services,
  { teamId, language, eventId }: CalendarScope,
): Promise<string> {
  const team = await db
    .selectFrom("teams")
    .select(["name", "time_zone as timeZone", "season_id as seasonId"])
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow(() => new ApiError("team_not_found"));
  const events = await selectEvents(db, teamId)
    .select(["sequence", "updated_at as updatedAt"])
    .where((eb) =>
      eventId
        ? eb("id", "=", eventId)
        : eb("season_id", "=", team.seasonId).or(
            "starts_at",
            ">",
            sql<Date>`now() - interval '1 year'`,
          ),
    )
    .orderBy("starts_at")
    .execute();
  if (eventId && events.length === 0) throw new ApiError("event_not_found");

  const calendar = ical({
    prodId: { company: "Fantamates", product: "Fantamates", language },
    // A file with a name makes some apps start a calendar of its own for the one event.
    ...(!eventId && { name: team.name, ttl: REFRESH_SECONDS }),
    events: events.map((event) => ({
      ...entryOf(event, team, translators[language].t),
      sequence: event.sequence,
      stamp: event.updatedAt,
      url: `${settings.publicUrl}${eventScreen(event)}?team=${teamId}`,
    })),
  });
  return `${calendar.toString()}\r\n`;
}
