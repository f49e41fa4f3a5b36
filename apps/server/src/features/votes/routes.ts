import { ApiError } from "@fantamates/domain/contract/api-error";
import type { votesRoutes } from "@fantamates/domain/contract/votes/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import type { TeamWrite } from "../../team-lock/team-write";
import { selectBallot, voteAsSeenBy } from "./ballot";

interface Vote {
  matchId: string;
  voterId: string;
  candidateId: string;
}

async function castVote({ db, team, now }: TeamWrite, vote: Vote): Promise<void> {
  const { matchId, voterId, candidateId } = vote;
  const [ballot] = await selectBallot(db, { teamId: team.id, matchId });
  if (!ballot) throw new ApiError("event_not_found");
  if (ballot.status === "cancelled") throw new ApiError("match_cancelled");

  const { phase, candidates } = voteAsSeenBy(voterId, ballot, now);
  if (phase !== "open")
    throw new ApiError(phase === "closed" ? "vote_closed" : "match_not_started");
  if (candidateId === voterId) throw new ApiError("vote_for_self");
  if (!candidates.includes(candidateId)) throw new ApiError("vote_not_a_candidate");

  await db
    .insertInto("match_votes")
    .values({ event_id: matchId, voter_id: voterId, candidate_id: candidateId })
    .onConflict((conflict) =>
      conflict.columns(["event_id", "voter_id"]).doUpdateSet({ candidate_id: candidateId }),
    )
    .execute();
}

export const votesHandlers: Handlers<typeof votesRoutes> = {
  castVote(call) {
    const { params, caller, body } = call;
    const vote = { matchId: params.matchId, voterId: caller.memberId, candidateId: body.memberId };
    return writeTeam(call, (write) => castVote(write, vote));
  },
};
