import type { MemberCaller } from "../../http/handler";
import type { Services } from "../../services";
import { writeTeam } from "../../team-lock/lock-team";
import type { TeamWrite } from "../../team-lock/team-write";
import { adminsAnd } from "../live/team-change";

/** A change that only admins and the member in the path may learn of. */
export function writePrivately<Result>(
  call: { services: Services; caller: MemberCaller; params: { memberId: string } },
  work: (write: TeamWrite) => Promise<Result>,
): Promise<Result> {
  return writeTeam(call, work, adminsAnd(call.params.memberId));
}
