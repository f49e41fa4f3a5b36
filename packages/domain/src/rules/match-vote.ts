import type { EventStatus } from "./event-status";

export const VOTE_PHASES = ["none", "open", "closed"] as const;

type VotePhase = (typeof VOTE_PHASES)[number];

const VOTE_OPEN_MS = 2 * 24 * 60 * 60 * 1000;

export function voteClosesAt(kickoff: Date): Date {
  return new Date(kickoff.getTime() + VOTE_OPEN_MS);
}

/** The player-of-the-match vote runs for two days from kickoff. */
export function votePhase(status: EventStatus, kickoff: Date, now: Date): VotePhase {
  if (status === "cancelled" || now < kickoff) return "none";
  return now < voteClosesAt(kickoff) ? "open" : "closed";
}

/** Voting starts before the ratings say who played. From then on, votes for anyone else lapse. */
export function voteCounts(
  candidateId: string,
  status: EventStatus,
  playedIds: readonly string[],
): boolean {
  return status !== "scored" || playedIds.includes(candidateId);
}
