import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Member } from "@fantamates/domain/contract/roster/member";
import { sql } from "kysely";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";

/** Selects a `Member` from `memberships as m`. */
export const MEMBER_COLUMNS = [
  "m.id",
  "m.name",
  "m.avatar_url as avatarUrl",
  "m.role",
  "m.cost",
  "m.is_admin as isAdmin",
  "m.is_staff as isStaff",
  sql<boolean>`m.user_id is not null`.as("hasAccount"),
  "m.active",
] as const;

const alphabet = new Intl.Collator("en");

/** The same order whatever collation the database was created with. */
export function byName(a: { name: string }, b: { name: string }): number {
  return alphabet.compare(a.name, b.name);
}

interface Reach {
  /** Also accepts those who left or were removed. */
  former?: boolean;
}

/** Refuses unless every id names a member of this team. */
export async function requireMembers(
  db: Database,
  teamId: string,
  memberIds: readonly string[],
  { former = false }: Reach = {},
): Promise<Member[]> {
  const members = await db
    .selectFrom("memberships as m")
    .select(MEMBER_COLUMNS)
    .where("m.team_id", "=", teamId)
    .where("m.id", "=", anyOf(memberIds))
    .$if(!former, (query) => query.where("m.active", "=", true))
    .execute();
  if (members.length < new Set(memberIds).size) throw new ApiError("member_not_found");
  return members;
}

export async function requireMember(
  db: Database,
  teamId: string,
  memberId: string,
  reach?: Reach,
): Promise<Member> {
  const [member] = await requireMembers(db, teamId, [memberId], reach);
  if (!member) throw new ApiError("member_not_found");
  return member;
}
