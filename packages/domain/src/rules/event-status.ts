export const EVENT_TYPES = ["match", "training"] as const;
export const EVENT_STATUSES = ["scheduled", "locked", "scored", "cancelled"] as const;

export type EventType = (typeof EVENT_TYPES)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** No timer locks a match: a stored `scheduled` reads as `locked` from kickoff on. */
export function matchStatusAt(stored: EventStatus, startsAt: Date, now: Date): EventStatus {
  return stored === "scheduled" && now >= startsAt ? "locked" : stored;
}
