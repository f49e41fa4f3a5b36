import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import { type EventStatus, matchStatusAt } from "@fantamates/domain/rules/event-status";
import { useEffect, useEffectEvent } from "react";

import { useRefresh } from "../../data/refresh";
import { useHasPassed, useServerClock } from "../../data/server-time";

// Longer than this device can be ahead of the server's clock.
const CATCH_UP_MS = 1500;

/** Turns to `locked` at kickoff by the server's clock, with or without a connection. */
export function useMatchStatus({ status, startsAt }: MatchHeader): EventStatus {
  const clock = useServerClock();
  useHasPassed(startsAt);
  const current = matchStatusAt(status, new Date(startsAt), clock());

  // Kickoff is no write, so the server announces nothing, yet it reveals everyone's lineups.
  const refresh = useEffectEvent(useRefresh());
  useEffect(() => {
    if (current === status) return undefined;
    const timer = setTimeout(() => void refresh(), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [current, status]);
  return current;
}
