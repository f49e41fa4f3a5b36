import { ApiError } from "@fantamates/domain/contract/api-error";

import type { TeamWrite } from "../../team-lock/team-write";
import { notify } from "../notifications/notify";
import { withdrawNotices } from "../notifications/withdraw";
import { requireMember } from "../roster/queries";
import { pendingClaims } from "./queries";

export async function requireUnclaimed({ db, team }: TeamWrite, playerId: string): Promise<void> {
  const { hasAccount, name } = await requireMember(db, team.id, playerId);
  if (hasAccount) throw new ApiError("player_has_account", { name });
}

async function settleRequests(write: TeamWrite): Promise<void> {
  const waiting = await pendingClaims(write.db, write.team.id);
  if (waiting.every(({ suggested }) => suggested))
    await withdrawNotices(write, { kind: "claim_requested" });
}

export async function setClaim(
  write: TeamWrite,
  memberId: string,
  playerId: string | null,
): Promise<void> {
  if (playerId) await requireUnclaimed(write, playerId);
  const answer = { claimed_id: playerId, created_at: write.now };
  const changed = await write.db
    .insertInto("claims")
    .values({ membership_id: memberId, ...answer })
    .onConflict((conflict) =>
      conflict
        .column("membership_id")
        .doUpdateSet(answer)
        .where("claims.claimed_id", "is distinct from", playerId),
    )
    .returning("membership_id")
    .executeTakeFirst();
  if (!playerId) await settleRequests(write);
  else if (changed) {
    // One notice stands for them all, since a whole squad joins on the same evening.
    await withdrawNotices(write, { kind: "claim_requested" });
    await notify(write, "admins", { kind: "claim_requested" });
  }
}

/** Ends the claim that this member made, or all that were made of this player. */
export async function turnDown(
  write: TeamWrite,
  column: "membership_id" | "claimed_id",
  memberId: string,
): Promise<void> {
  const declined = await write.db
    .updateTable("claims")
    .set({ claimed_id: null })
    .where(column, "=", memberId)
    .where("claimed_id", "is not", null)
    .returning("membership_id")
    .execute();
  const claimants = declined.map((claim) => claim.membership_id);
  if (claimants.length > 0) await notify(write, claimants, { kind: "claim_declined" });
}

export async function declineClaim(write: TeamWrite, memberId: string): Promise<void> {
  await requireMember(write.db, write.team.id, memberId);
  await turnDown(write, "membership_id", memberId);
  await setClaim(write, memberId, null);
}
