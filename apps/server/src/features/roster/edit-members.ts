import { randomUUID } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";
import type { Member } from "@fantamates/domain/contract/roster/member";
import type { NewPlayer, PlayerChange } from "@fantamates/domain/contract/roster/schemas";
import { DEFAULT_COST, DEFAULT_ROLE } from "@fantamates/domain/rules/roles";

import { repeatableId } from "../../db/repeatable-id";
import { rowsOf } from "../../db/rows";
import type { TeamWrite } from "../../team-lock/team-write";
import { reviewLineups } from "../lineups/review";
import { requireSuccessor } from "./departures";
import { requireRoomInTeam } from "./limits";
import { requireMember } from "./queries";
import { readRoster } from "./read-roster";

function asMember(player: NewPlayer): Member {
  const { name, role = DEFAULT_ROLE, cost = DEFAULT_COST, isStaff = false } = player;
  const withoutAccount = { avatarUrl: null, isAdmin: false, hasAccount: false };
  return { id: randomUUID(), name, role, cost, isStaff, active: true, ...withoutAccount };
}

async function insertMembers(write: TeamWrite, members: readonly Member[]): Promise<void> {
  await requireRoomInTeam(write, members.length);
  const rows = members.map(({ id, name, role, cost, isStaff }) => ({
    id,
    team_id: write.team.id,
    name,
    role,
    cost,
    is_staff: isStaff,
  }));
  await write.db.insertInto("memberships").values(rows).execute();
}

/** Adds players who have no account, and returns them in the order given. */
export async function addPlayers(
  write: TeamWrite,
  players: readonly NewPlayer[],
): Promise<Member[]> {
  const members = players.map(asMember);
  if (members.length > 0) await insertMembers(write, members);
  return members;
}

export async function addPlayer(write: TeamWrite, player: Body<"addMember">): Promise<Member> {
  const member = { ...asMember(player), id: repeatableId(write.team.id, player) };
  const earlier = await write.db
    .selectFrom("memberships")
    .select("id")
    .where("id", "=", member.id)
    .executeTakeFirst();
  if (!earlier) await insertMembers(write, [member]);
  return member;
}

/** Sets roles and costs. A locked cost may be named, as long as it stays the same. */
export async function updatePlayers(
  write: TeamWrite,
  changes: readonly PlayerChange[],
): Promise<void> {
  const { members } = await readRoster(write.db, write.team.id);
  const membersById = new Map(members.map((member) => [member.id, member]));
  const rows = changes.map((change) => {
    const member = membersById.get(change.memberId);
    if (!member) throw new ApiError("member_not_found");
    const { role = member.role, cost = member.cost } = change;
    const isRepriced = cost !== member.cost;
    if (isRepriced && member.costLocked) throw new ApiError("cost_locked", { name: member.name });
    return { id: member.id, role, cost, isRepriced };
  });

  await write.db
    .updateTable("memberships as m")
    .from(rowsOf("memberships", JSON.stringify(rows)).as("given"))
    .set((eb) => ({ role: eb.ref("given.role"), cost: eb.ref("given.cost") }))
    .whereRef("m.id", "=", "given.id")
    .execute();
  const repricedIds = rows.filter((row) => row.isRepriced).map((row) => row.id);
  await reviewLineups(write, repricedIds);
}

export async function updateMember(
  write: TeamWrite,
  memberId: string,
  change: Body<"updateMember">,
): Promise<Member> {
  const member = await requireMember(write.db, write.team.id, memberId);
  const { role, cost, isAdmin, isStaff } = { ...member, ...change };
  if (isAdmin && !member.hasAccount) throw new ApiError("admin_needs_account");
  if (!isAdmin) await requireSuccessor(write, member);

  await write.db
    .updateTable("memberships")
    .set({ name: change.name, is_admin: isAdmin, is_staff: isStaff })
    .where("id", "=", memberId)
    .execute();
  await updatePlayers(write, [{ memberId, role, cost }]);
  return { ...member, ...change };
}
