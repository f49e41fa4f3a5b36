import { DAY_MS } from "./calendar-dates";
import { zoneNameHere } from "./zone-names";

/** What a wall clock shows: `2027-03-23` and `20:30`. */
export interface LocalTime {
  date: string;
  time: string;
}

// date-fns-tz converts by way of the host's zone, so its answers near a clock change vary by host.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  // Zone names ignore case, so an uploaded file could otherwise fill the map without end.
  const key = timeZone.toLowerCase();
  const clock =
    clocks.get(key) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: zoneNameHere(timeZone),
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  clocks.set(key, clock);
  return clock;
}

/** The zone's wall clock at an instant, to the minute, counted as if it were UTC. */
function wallClockAt(instant: number, timeZone: string): number {
  const parts = clockOf(timeZone).formatToParts(instant);
  const read = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  // Hermes on Android calls the hour after midnight 24, whichever cycle is asked for.
  return Date.UTC(read("year"), read("month") - 1, read("day"), read("hour") % 24, read("minute"));
}

export function toLocal(instant: Date | string, timeZone: string): LocalTime {
  const text = new Date(wallClockAt(new Date(instant).getTime(), timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function dateIn(instant: Date | string, timeZone: string): string {
  return toLocal(instant, timeZone).date;
}

/** As calendars read it: a time that a clock change skips keeps the offset from before the change. */
export function toInstantLeniently({ date, time }: LocalTime, timeZone: string): Date {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const byOffsetAt = (probe: number): number => wall - (wallClockAt(probe, timeZone) - probe);
  const beforeChange = byOffsetAt(wall - DAY_MS);
  const exact = [beforeChange, byOffsetAt(wall + DAY_MS)].find(
    (candidate) => wallClockAt(candidate, timeZone) === wall,
  );
  return new Date(exact ?? beforeChange);
}

/** Null for a time that does not exist there. A time that happens twice means the first. */
export function toInstant(local: LocalTime, timeZone: string): Date | null {
  if (Number.isNaN(Date.parse(`${local.date}T${local.time}:00Z`))) return null;
  const instant = toInstantLeniently(local, timeZone);
  const shown = toLocal(instant, timeZone);
  return shown.date === local.date && shown.time === local.time ? instant : null;
}
