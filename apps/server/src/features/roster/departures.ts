import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Member } from "@fantamates/domain/contract/roster/member";

import type { TeamWrite } from "../../team-lock/team-write";
import { warnOfDropOut } from "../availability/drop-outs";
import { alignCallupsWithRoster } from "../callups/follow-roster";
import { revokeFeed } from "../exports/feed-tokens";
import { reviewLineups } from "../lineups/review";
import { requireRoomForTeam, requireRoomInTeam } from "./limits";
import { requireMember } from "./queries";
import { awayFrom, awayUntil } from "./time-away";

/** Refuses if the team would be left with no admin but for this member. */
export async function requireSuccessor({ db, team }: TeamWrite, member: Member): Promise<void> {
  if (!member.isAdmin) return;
  const successor = await db
    .selectFrom("memberships")
    .select("id")
    .where("team_id", "=", team.id)
    .where("id", "!=", member.id)
    .where("active", "=", true)
    .where("is_admin", "=", true)
    .executeTakeFirst();
  if (!successor) throw new ApiError("last_admin", { team: team.name, teamId: team.id });
}

/** Ends a membership and keeps its history. Only someone who `left` can rejoin by code. */
export async function endMembership(
  write: TeamWrite,
  memberId: string,
  how: "left" | "removed",
): Promise<void> {
  const { db, team } = write;
  await requireSuccessor(write, await requireMember(db, team.id, memberId));
  if (how === "left") await warnOfDropOut(write, memberId);
  const { userId } = await db
    .updateTable("memberships")
    .set({ active: false, is_admin: false, removed: how === "removed", away: awayFrom(write.now) })
    .where("id", "=", memberId)
    .returning("user_id as userId")
    .executeTakeFirstOrThrow();
  if (userId) await revokeFeed(db, { teamId: team.id, userId });
  await alignCallupsWithRoster(write);
  await reviewLineups(write);
}

export async function resumeMembership(write: TeamWrite, memberId: string): Promise<void> {
  await write.db
    .updateTable("memberships")
    .set({ active: true, removed: false, away: awayUntil(write.now) })
    .where("id", "=", memberId)
    .execute();
  await reviewLineups(write);
}

export async function restoreMember(write: TeamWrite, memberId: string): Promise<Member> {
  const { db, team } = write;
  const member = await requireMember(db, team.id, memberId, { former: true });
  if (member.active) return member;

  const { removed, userId } = await db
    .selectFrom("memberships")
    .select(["removed", "user_id as userId"])
    .where("id", "=", memberId)
    .executeTakeFirstOrThrow();
  // Coming back after leaving is that person's own choice.
  if (!removed) throw new ApiError("member_left", { name: member.name });
  await requireRoomInTeam(write, 1);
  if (userId) await requireRoomForTeam(db, userId);
  await resumeMembership(write, memberId);
  return { ...member, active: true };
}
