import type { SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../../db/tables";
import { lockTeam } from "../../team-lock/lock-team";
import type { TeamWrite } from "../../team-lock/team-write";
import type { AccountWrite } from "./account";

interface LockedMembership {
  write: TeamWrite;
  memberId: string;
  active: boolean;
}

/** Every membership that is this person, with those that a claim left behind. */
export function ownMemberIds(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, "memberships", { id: string }> {
  const own = db.selectFrom("memberships").select("id").where("user_id", "=", userId);
  return own.unionAll(
    db.selectFrom("member_merges").select("merged_id as id").where("kept_id", "in", own),
  );
}

/** Locks every team that the account is or was in, which also tells their open apps. */
export async function lockOwnMemberships({
  db,
  account,
}: AccountWrite): Promise<LockedMembership[]> {
  // Locking here, in one order, skips a team that is being deleted and rules out a deadlock.
  await db
    .selectFrom("teams")
    .select("id")
    .where(
      "id",
      "in",
      db.selectFrom("memberships").select("team_id").where("user_id", "=", account.id),
    )
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  const memberships = await db
    .selectFrom("memberships")
    .select(["id as memberId", "team_id as teamId", "active"])
    .where("id", "in", ownMemberIds(db, account.id))
    .execute();

  const locked: LockedMembership[] = [];
  for (const { teamId, ...membership } of memberships)
    locked.push({ ...membership, write: await lockTeam(db, teamId) });
  return locked;
}
