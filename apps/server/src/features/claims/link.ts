import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Member } from "@fantamates/domain/contract/roster/member";

import type { Database } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { alignCallupsWithRoster } from "../callups/follow-roster";
import { notify } from "../notifications/notify";
import { withdrawNotices } from "../notifications/withdraw";
import { requireMember } from "../roster/queries";
import { requireUnclaimed, setClaim, turnDown } from "./answers";
import { mergeClubRecords } from "./merge-club-records";
import { mergeGameRecords } from "./merge-game-records";
import { type Merge, moveEventRows } from "./merges";

/** The joiner's row stays behind, inactive, because locked matches still name it. */
async function handOverAccount(db: Database, { joinerId, playerId }: Merge): Promise<void> {
  const { joined_at: joinedAt, ...account } = await db
    .selectFrom("memberships")
    .select(["user_id", "avatar_url", "is_admin", "joined_at"])
    .where("id", "=", joinerId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable("memberships")
    .set({ user_id: null, active: false, is_admin: false })
    .where("id", "=", joinerId)
    .execute();
  await db
    .updateTable("memberships")
    .set((eb) => ({ ...account, joined_at: eb.fn<Date>("least", ["joined_at", eb.val(joinedAt)]) }))
    .where("id", "=", playerId)
    .execute();
}

async function merge(write: TeamWrite, link: Merge): Promise<void> {
  const { db, team } = write;
  const { joinerId, playerId } = link;
  const { hasAccount, name } = await requireMember(db, team.id, joinerId);
  if (!hasAccount) throw new ApiError("member_has_no_account", { name });
  await requireUnclaimed(write, playerId);

  await handOverAccount(db, link);
  await moveEventRows(db, "availability", link);
  await mergeClubRecords(write, link);
  await mergeGameRecords(write, link);
  await alignCallupsWithRoster(write);

  await db.deleteFrom("claims").where("membership_id", "=", joinerId).execute();
  await setClaim(write, playerId, null);
  await turnDown(write, "claimed_id", playerId);
  await withdrawNotices(write, { kind: "member_joined", memberId: joinerId });
  if (write.actorId !== joinerId) await notify(write, [playerId], { kind: "claim_confirmed" });
}

/** A repeat, or a second admin confirming the same claim, changes nothing and succeeds. */
export async function linkMember(write: TeamWrite, link: Merge): Promise<Member> {
  const done = await write.db
    .selectFrom("member_merges")
    .select("kept_id")
    .where("merged_id", "=", link.joinerId)
    .where("kept_id", "=", link.playerId)
    .executeTakeFirst();
  if (!done) await merge(write, link);
  return requireMember(write.db, write.team.id, link.playerId);
}
