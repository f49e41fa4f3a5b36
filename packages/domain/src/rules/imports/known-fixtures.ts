import type { EventType } from "../event-status";
import { grouped } from "../grouped";
import { bareClubKey, clubMatcher } from "./club-names";
import { keyOf } from "./text";

export const FIXTURE_STANDINGS = ["new", "known", "clash", "repeated"] as const;

interface Listed {
  type: EventType;
  startsAt: string;
  opponent: string | null;
}

export interface KnownEvent extends Listed {
  id: string;
  isCancelled: boolean;
  /** Scheduled, and not kicked off. */
  isMovable: boolean;
}

interface Recognised {
  /** `clash` is at the time of a match against someone else; `repeated` is on an earlier row. */
  standing: (typeof FIXTURE_STANDINGS)[number];
}

export interface Move {
  eventId: string;
  startsAt: string;
}

/** More new matches against one club than any season has; it keeps the pairing below quick. */
const MOST_MEETINGS = 60;

const slotOf = ({ type, startsAt }: Listed): string =>
  `${type} ${Math.floor(Date.parse(startsAt) / 60_000)}`;

/** At one kickoff, a match with no opponent named is the same match. */
function sameOpponentAs({ opponent }: Listed): (other: Listed) => boolean {
  const isOpponent = clubMatcher(opponent ?? "");
  return (other) => opponent === null || other.opponent === null || isOpponent(other.opponent);
}

export function recogniseFixtures<Fixture extends Listed>(
  fixtures: readonly Fixture[],
  events: readonly KnownEvent[],
): (Fixture & Recognised)[] {
  const calendar = grouped(events, slotOf);
  const seen = new Set<string>();

  return fixtures.map((fixture): Fixture & Recognised => {
    const key = `${slotOf(fixture)} ${keyOf(fixture.opponent ?? "")}`;
    if (seen.has(key)) return { ...fixture, standing: "repeated" };
    seen.add(key);

    const atThatTime = calendar.get(slotOf(fixture));
    if (atThatTime?.some(sameOpponentAs(fixture))) return { ...fixture, standing: "known" };
    const clashes = atThatTime?.some(({ isCancelled }) => !isCancelled);
    return { ...fixture, standing: clashes ? "clash" : "new" };
  });
}

/**
 * A match to come that the file no longer lists at its time may be the one that the file lists
 * anew against the same opponent. Each is offered to the nearest such fixture.
 */
export function offerMoves<Fixture extends Listed & Recognised>(
  fixtures: readonly Fixture[],
  events: readonly KnownEvent[],
): Map<Fixture, Move> {
  const listed = grouped(
    fixtures.filter(({ standing }) => standing === "known"),
    slotOf,
  );
  const unlisted = events.filter(
    (event) => event.isMovable && !listed.get(slotOf(event))?.some(sameOpponentAs(event)),
  );
  const arrivals = grouped(
    fixtures.filter(({ opponent, standing }) => opponent && ["new", "clash"].includes(standing)),
    ({ opponent }) => bareClubKey(opponent ?? ""),
  );

  const nearest = unlisted.flatMap((event) => {
    const kickoff = Date.parse(event.startsAt);
    const candidates = event.opponent ? (arrivals.get(bareClubKey(event.opponent)) ?? []) : [];
    return candidates.slice(0, MOST_MEETINGS).map((fixture) => ({
      event,
      fixture,
      gap: Math.abs(Date.parse(fixture.startsAt) - kickoff),
    }));
  });

  const moves = new Map<Fixture, Move>();
  const offered = new Set<KnownEvent>();
  for (const { event, fixture } of nearest.sort((a, b) => a.gap - b.gap)) {
    if (moves.has(fixture) || offered.has(event)) continue;
    moves.set(fixture, { eventId: event.id, startsAt: event.startsAt });
    offered.add(event);
  }
  return moves;
}
