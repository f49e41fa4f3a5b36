import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import type { Membership } from "@fantamates/domain/contract/teams/team";
import { DAY_MS } from "@fantamates/domain/rules/calendar-dates";
import type { QueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";

import type { Account } from "../../state/account";
import { useAccount, useRuntime } from "../../state/runtime";
import type { CallQuery } from "../call-query";
import { useMeQuery } from "../me";
import { teamQuery, type TeamRouteName } from "../team-queries";

interface Viewer {
  account: Account;
  membership: Membership;
}

const AFTER_SCREEN_MS = 1500;
const LEAST_GAP_MS = 10_000;
const MOST_TEAMS = 3;

/** What someone at the pitch may open without ever having opened it before. */
function* neededAtThePitch(
  viewer: Viewer,
  events: TeamEvent[],
): Iterable<CallQuery<TeamRouteName>> {
  const { id: memberId, isAdmin } = viewer.membership.member;
  const scheduled = events.filter(({ status }) => status === "scheduled");
  const nextMatch = scheduled.filter(({ type }) => type === "match").slice(0, 1);
  const unratedMatch = events.filter(({ status }) => status === "locked").slice(-1);
  const trainings = scheduled
    .filter(
      ({ type, startsAt }) => type === "training" && Date.parse(startsAt) > Date.now() - DAY_MS,
    )
    .slice(0, 2);

  for (const { id: matchId } of [...nextMatch, ...unratedMatch]) {
    yield teamQuery(viewer, "getLineupBuilder", { matchId });
    yield teamQuery(viewer, "getMatch", { matchId });
    yield teamQuery(viewer, "getEvent", { eventId: matchId });
    if (isAdmin) yield teamQuery(viewer, "getRatingsSheet", { matchId });
    if (isAdmin) yield teamQuery(viewer, "getCallupSheet", { matchId });
  }
  for (const { id: eventId } of trainings) {
    yield teamQuery(viewer, "getEvent", { eventId });
    if (isAdmin) yield teamQuery(viewer, "getAttendance", { eventId });
  }
  yield teamQuery(viewer, "listMatches");
  yield teamQuery(viewer, "getLeaderboard");
  yield teamQuery(viewer, "getMemberStats", { memberId });
  yield teamQuery(viewer, "listMembers");
}

async function fetchAhead(
  client: QueryClient,
  viewers: Viewer[],
  signal: AbortSignal,
): Promise<void> {
  // One at a time, to leave a weak connection to the screen, and only what has been invalidated.
  async function renew(query: CallQuery<TeamRouteName>): Promise<void> {
    if (!signal.aborted) await client.prefetchQuery({ ...query, staleTime: Infinity });
  }
  for (const viewer of viewers) {
    const calendar = teamQuery(viewer, "listEvents");
    await renew(calendar);
    const events = client.getQueryData<{ events: TeamEvent[] }>(calendar.queryKey)?.events ?? [];
    for (const query of neededAtThePitch(viewer, events)) await renew(query);
  }
}

/** Runs after each fresh reply about the account, which follows every change to any of its teams. */
export function useFetchAhead(): void {
  const { queryClient } = useRuntime();
  const account = useAccount();
  const { teamId } = useStore(account.chosenTeam);
  const { data: me, dataUpdatedAt, isSuccess } = useMeQuery();
  const lastRunAt = useRef(0);

  useEffect(() => {
    if (!isSuccess) return undefined;
    const viewers = [...me.memberships]
      .sort((one, other) => Number(other.team.id === teamId) - Number(one.team.id === teamId))
      .slice(0, MOST_TEAMS)
      .map((membership) => ({ account, membership }));
    const stopper = new AbortController();
    const run = (): void => {
      lastRunAt.current = Date.now();
      void fetchAhead(queryClient, viewers, stopper.signal);
    };
    const untilAllowed = Math.min(lastRunAt.current - Date.now(), 0) + LEAST_GAP_MS;
    const timer = setTimeout(run, Math.max(AFTER_SCREEN_MS, untilAllowed));
    return () => {
      clearTimeout(timer);
      stopper.abort();
    };
  }, [account, dataUpdatedAt, isSuccess, me, queryClient, teamId]);
}
