import { daysBetween, MINUTE_MS } from "@fantamates/domain/rules/calendar-dates";
import { formatInZone } from "@fantamates/domain/rules/zoned-format";
import { dateIn, toLocal } from "@fantamates/domain/rules/zoned-time";
import type { Locale } from "date-fns";
import { millisecondsToHours } from "date-fns/millisecondsToHours";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import type { TFunction } from "i18next";

type Instant = string | Date;

export interface DateFormats {
  /** By a date-fns pattern. */
  pattern: (instant: Instant, pattern: string) => string;
  /** 21:00 */
  time: (instant: Instant) => string;
  /** Thu 7 Jan */
  day: (instant: Instant) => string;
  /** Thu 7 Jan, 21:00 */
  dayAndTime: (instant: Instant) => string;
  /** 7 Jan 2027 */
  date: (instant: Instant) => string;
  /** Yesterday, Today or Tomorrow, and otherwise as `day`. */
  nearDay: (instant: Instant, now: Date) => string;
  /** For a `YYYY-MM-DD`, which is the same day in every zone. */
  calendarDate: (date: string, pattern?: string) => string;
  /** 2 h 14 min */
  duration: (milliseconds: number) => string;
  /** 2 h ago */
  ago: (milliseconds: number) => string;
}

const DAY = "EEE d MMM";
const DATE = "d MMM yyyy";
const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const;

/** A length of time in days, hours and minutes, from the largest that it holds. */
function partsOf(t: TFunction, milliseconds: number): string[] {
  const hours = millisecondsToHours(milliseconds);
  const parts = [
    ["days", Math.floor(hours / 24)],
    ["hours", hours % 24],
    ["minutes", millisecondsToMinutes(milliseconds) % 60],
  ] as const;
  const largest = parts.findIndex(([, amount]) => amount > 0);
  return parts
    .slice(largest, largest + 2)
    .filter(([, amount]) => amount > 0)
    .map(([unit, count]) => t(`common.duration.${unit}`, { count }));
}

export function dateFormats(t: TFunction, locale: Locale, timeZone: string): DateFormats {
  const pattern: DateFormats["pattern"] = (instant, shape) =>
    formatInZone(instant, timeZone, shape, { locale });
  const time: DateFormats["time"] = (instant) => toLocal(instant, timeZone).time;

  return {
    pattern,
    time,
    day: (instant) => pattern(instant, DAY),
    dayAndTime: (instant) => `${pattern(instant, DAY)}, ${time(instant)}`,
    date: (instant) => pattern(instant, DATE),
    nearDay(instant, now) {
      const near = NEAR_DAYS[daysBetween(dateIn(now, timeZone), dateIn(instant, timeZone)) + 1];
      return near ? t(`common.${near}`) : pattern(instant, DAY);
    },
    calendarDate: (date, shape = DATE) =>
      formatInZone(`${date}T12:00:00Z`, "UTC", shape, { locale }),
    duration(milliseconds) {
      if (milliseconds >= MINUTE_MS) return partsOf(t, milliseconds).join(" ");
      const count = Math.max(0, millisecondsToSeconds(milliseconds));
      return t("common.duration.seconds", { count });
    },
    ago(milliseconds) {
      if (milliseconds < MINUTE_MS) return t("common.justNow");
      return t("common.ago", { duration: partsOf(t, milliseconds)[0] });
    },
  };
}
