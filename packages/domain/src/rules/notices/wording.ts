import type { Locale } from "date-fns";

import type { Notice, NoticedEvent, NoticeKind } from "../../contract/notifications/notice";
import { formatInZone } from "../zoned-format";

type WordingKey =
  | `notifications.notices.${NoticeKind | "event_soon"}.${"title" | "body"}`
  | `notifications.event.${"match" | "matchVs" | "training" | "atPlace" | "meet" | "andLater"}`;

/** Who reads: their language, and their team's zone. */
export interface Reader {
  t: (key: WordingKey, values: Record<string, string | number>) => string;
  dateLocale: Locale;
  timeZone: string;
}

export interface Wording {
  title: string;
  body: string;
}

/** "Match vs Real Navigli, Sun 21 Mar 15:00" */
function nameEvent(event: NoticedEvent, { t, dateLocale, timeZone }: Reader): string {
  const when = formatInZone(event.startsAt, timeZone, "EEE d MMM HH:mm", {
    locale: dateLocale,
  });
  return event.opponent
    ? t("notifications.event.matchVs", { opponent: event.opponent, when })
    : t(`notifications.event.${event.type}`, { when });
}

/** The name, with where and when to turn up. */
function directionsTo(event: NoticedEvent, reader: Reader): string {
  const { place, meetAt } = event;
  const name = nameEvent(event, reader);
  const placed = place ? reader.t("notifications.event.atPlace", { event: name, place }) : name;
  if (!meetAt) return placed;
  const time = formatInZone(meetAt, reader.timeZone, "HH:mm", { locale: reader.dateLocale });
  return reader.t("notifications.event.meet", { event: placed, time });
}

const CALLS_FOR_DIRECTIONS = new Set(["called_up", "event_moved", "event_restored", "event_soon"]);

type Wordable = Notice | { kind: "event_soon"; event: NoticedEvent; count?: undefined };

function valuesOf(notice: Wordable, reader: Reader): Record<string, string> {
  if (notice.kind === "season_started") return { season: notice.season };
  if (notice.kind === "medical_expiring") {
    const noon = `${notice.expiresOn}T12:00Z`;
    return { date: formatInZone(noon, "UTC", "d MMM yyyy", { locale: reader.dateLocale }) };
  }
  if (!("event" in notice)) return {};

  const event = (CALLS_FOR_DIRECTIONS.has(notice.kind) ? directionsTo : nameEvent)(
    notice.event,
    reader,
  );
  const count = (notice.count ?? 1) - 1;
  return { event: count > 0 ? reader.t("notifications.event.andLater", { event, count }) : event };
}

export function wordNotice(notice: Wordable, reader: Reader): Wording {
  const values = valuesOf(notice, reader);
  return {
    title: reader.t(`notifications.notices.${notice.kind}.title`, values),
    body: reader.t(`notifications.notices.${notice.kind}.body`, values),
  };
}
