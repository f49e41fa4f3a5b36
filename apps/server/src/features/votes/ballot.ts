import type { MatchVote } from "@fantamates/domain/contract/votes/schemas";
import { mostNamed } from "@fantamates/domain/rules/awards";
import { voteClosesAt, voteCounts, votePhase } from "@fantamates/domain/rules/match-vote";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import { arrayOf } from "../../db/rows";
import { callupsOf, MATCH_HEADER, type MatchKey, teamMatches } from "../matches/match-queries";
import { rosterOf } from "../teams/game-queries";

export const selectBallot = precompile((db, given: Placeholders<MatchKey>) => {
  const played = db
    .selectFrom("ratings")
    .select("membership_id")
    .where("event_id", "=", given.matchId)
    .where((eb) => eb.ref("played"));
  const votes = db
    .selectFrom("match_votes")
    .select(["voter_id as voterId", "candidate_id as candidateId"])
    .where("event_id", "=", given.matchId);
  return teamMatches(db, given.teamId)
    .select([
      ...MATCH_HEADER,
      rosterOf(db, given.teamId).as("roster"),
      callupsOf(db, given.matchId).as("callups"),
      arrayOf(played).as("played"),
      jsonArrayFrom(votes).as("votes"),
    ])
    .where("e.id", "=", given.matchId);
});

type Ballot = Awaited<ReturnType<typeof selectBallot>>[number];

/** Those who played; until that is known, those called up, or else the whole roster. */
function candidatesOf({ status, roster, callups, played }: Ballot): string[] {
  const named = new Set(status === "scored" ? played : callups);
  const isOpenToAll = status !== "scored" && named.size === 0;
  const tookPart = roster.filter((player) =>
    isOpenToAll ? player.pickable : named.has(player.id),
  );
  return [...new Set(tookPart.map((player) => player.mergedInto ?? player.id))];
}

/** All that one member may know: their own vote, and the winners once nobody can react to them. */
export function voteAsSeenBy(memberId: string, ballot: Ballot, now: Date): MatchVote {
  const kickoff = new Date(ballot.startsAt);
  const phase = votePhase(ballot.status, kickoff, now);
  const candidates = candidatesOf(ballot);
  const votes = ballot.votes.filter((vote) =>
    voteCounts(vote.candidateId, ballot.status, candidates),
  );
  return {
    phase,
    closesAt: voteClosesAt(kickoff).toISOString(),
    candidates: phase === "open" ? candidates.filter((id) => id !== memberId) : [],
    myVote: votes.find((vote) => vote.voterId === memberId)?.candidateId ?? null,
    votesCast: votes.length,
    winners: phase === "closed" ? mostNamed(votes.map((vote) => vote.candidateId)) : null,
  };
}
