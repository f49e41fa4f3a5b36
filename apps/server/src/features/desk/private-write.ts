import type { MemberCaller } from "../../http/handler";
import type { Services } from "../../services";
import { writeTeam } from "../../team-lock/lock-team";
import type { TeamWrite } from "../../team-lock/team-write";
import { currentIds } from "../claims/merges";
import { adminsAnd } from "../live/team-change";

/** A change that only admins and the member in the path may learn of. */
export function writePrivately<Params extends { memberId: string }, Result>(
  call: { services: Services; caller: MemberCaller; params: Params },
  work: (write: TeamWrite, params: Params) => Promise<Result>,
): Promise<Result> {
  const { params } = call;
  return writeTeam(
    call,
    async (write) => {
      const currentId = await currentIds(write.db, [params.memberId]);
      return work(write, { ...params, memberId: currentId(params.memberId) });
    },
    adminsAnd(params.memberId),
  );
}
