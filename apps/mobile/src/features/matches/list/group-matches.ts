import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { matchStatusAt } from "@fantamates/domain/rules/event-status";

interface MatchGroups extends Record<"waiting" | "upcoming" | "played", MatchSummary[]> {
  next: MatchSummary | undefined;
}

/** Takes matches in order of kickoff. Those already started come back latest first. */
export function groupMatches(stored: readonly MatchSummary[], now: Date): MatchGroups {
  const matches = stored.map((match) => ({
    ...match,
    status: matchStatusAt(match.status, new Date(match.startsAt), now),
  }));
  const isAhead = ({ status, startsAt }: MatchSummary): boolean =>
    status === "cancelled" ? new Date(startsAt) > now : status === "scheduled";
  const next = matches.find(({ status }) => status === "scheduled");
  const behind = matches.filter((match) => !isAhead(match)).reverse();
  return {
    next,
    upcoming: matches.filter((match) => isAhead(match) && match !== next),
    waiting: behind.filter(({ status }) => status === "locked"),
    played: behind.filter(({ status }) => status !== "locked"),
  };
}
