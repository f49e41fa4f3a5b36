import { ApiError } from "@fantamates/domain/contract/api-error";
import { matchStatusAt } from "@fantamates/domain/rules/event-status";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import type { Services } from "../../services";
import { writeTeam } from "../../team-lock/lock-team";
import { ADMINS_ONLY } from "../live/team-change";
import type { Kickoff, MatchKey } from "./match-queries";

interface MemberCall {
  services: Services;
  caller: MemberCaller;
}

/**
 * Which lineups count, and which carry over, is decided when a match is settled. So the first read
 * to find one past kickoff settles it, by an empty write, and reads again.
 */
export async function readSettled<Match extends Kickoff>(
  call: MemberCall,
  read: () => Promise<Match[]>,
): Promise<Match[]> {
  const matches = await read();
  const isDue = ({ status, startsAt }: Kickoff): boolean =>
    status === "scheduled" && matchStatusAt(status, new Date(startsAt), call.caller.now) !== status;
  if (!matches.some(isDue)) return matches;

  await writeTeam(call, () => Promise.resolve(), ADMINS_ONLY);
  return read();
}

/** The settled match that the call's path names, as `select` reads it. */
export async function readMatch<Match extends Kickoff>(
  call: MemberCall & { params: { matchId: string } },
  select: (db: Database, key: MatchKey & { memberId: string }) => Promise<Match[]>,
): Promise<Match> {
  const { teamId, memberId } = call.caller;
  const key = { teamId, memberId, matchId: call.params.matchId };
  const [match] = await readSettled(call, () => select(call.services.db, key));
  if (!match) throw new ApiError("event_not_found");
  return match;
}
