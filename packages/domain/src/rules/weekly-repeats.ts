import { daysBetween, plusDays } from "./calendar-dates";
import { dateIn, toInstantLeniently, toLocal } from "./zoned-time";

/** Which events of a weekly series a change is meant for: `following` includes the one named. */
export const SERIES_SCOPES = ["one", "following"] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/** How many times an event on `first` comes round again, up to and including `until`. */
export function repeatCount(first: string, until: string): number {
  return Math.max(0, Math.floor(daysBetween(first, until) / 7));
}

/** The starts of the weeks after `first`, each at the same local time. */
export function weeklyRepeats(first: Date, count: number, timeZone: string): Date[] {
  const { date, time } = toLocal(first, timeZone);
  return Array.from({ length: count }, (_, index) =>
    toInstantLeniently({ date: plusDays(date, 7 * (index + 1)), time }, timeZone),
  );
}

/** Where a later event of a series goes when one moves: as many days along, at the new local time. */
export function moveAlong(start: Date, move: { from: Date; to: Date }, timeZone: string): Date {
  const target = toLocal(move.to, timeZone);
  const days = daysBetween(dateIn(move.from, timeZone), target.date);
  const date = plusDays(dateIn(start, timeZone), days);
  return toInstantLeniently({ date, time: target.time }, timeZone);
}
