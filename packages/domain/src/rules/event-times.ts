import { plusDays, MINUTE_MS } from "./calendar-dates";
import { toInstant, toLocal } from "./zoned-time";

export const EVENT_LENGTH_MINUTES = { min: 5, max: 24 * 60, usual: 90 } as const;

const LONGEST_WAIT_OVER_MIDNIGHT_MS = 4 * 60 * MINUTE_MS;

interface Timed {
  startsAt: Date;
  meetAt: Date | null;
}

/** The event at another start, with its meeting as long before it as it was. */
export function startingAt<Event extends Timed>(event: Event, startsAt: Date): Event {
  const shift = startsAt.getTime() - event.startsAt.getTime();
  return { ...event, startsAt, meetAt: event.meetAt && new Date(event.meetAt.getTime() + shift) };
}

export function endOf(event: { startsAt: Date | string; lengthMinutes: number }): Date {
  return new Date(new Date(event.startsAt).getTime() + event.lengthMinutes * MINUTE_MS);
}

/**
 * A meeting given as a time of day is on the day of the start, or on the evening before a start
 * soon after midnight. Null when the clocks skip that time.
 */
export function meetingAt(time: string, startsAt: Date, timeZone: string): Date | null {
  const { date } = toLocal(startsAt, timeZone);
  const onTheEve = toInstant({ date: plusDays(date, -1), time }, timeZone);
  if (onTheEve && startsAt.getTime() - onTheEve.getTime() <= LONGEST_WAIT_OVER_MIDNIGHT_MS)
    return onTheEve;
  return toInstant({ date, time }, timeZone);
}
