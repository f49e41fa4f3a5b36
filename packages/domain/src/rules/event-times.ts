export const EVENT_LENGTH_MINUTES = { min: 5, max: 24 * 60, usual: 90 } as const;

interface Timed {
  startsAt: Date;
  meetAt: Date | null;
}

/** The event at another start, with its meeting as long before it as it was. */
export function startingAt<Event extends Timed>(event: Event, startsAt: Date): Event {
  const shift = startsAt.getTime() - event.startsAt.getTime();
  return { ...event, startsAt, meetAt: event.meetAt && new Date(event.meetAt.getTime() + shift) };
}
