import type { Reply } from "@fantamates/domain/contract/calls";

import type { Database } from "../../db/tables";
import { dropMailTo } from "../../mail/queue-mail";
import type { TeamWrite } from "../../team-lock/team-write";
import { translators } from "../../translate";
import { eraseClubRecords } from "../desk/erase-records";
import { endMembership } from "../roster/departures";
import type { AccountWrite } from "./account";
import { voidMagicLinks } from "./magic-links";
import { lockOwnMemberships } from "./own-memberships";
import { revokeAllSessions } from "./sessions";

/** The teams in which the account is the last admin, for saying so before a password is typed. */
export function teamsNeedingSuccessor(
  db: Database,
  userId: string,
): Promise<Reply<"getDeletionObstacles">["lastAdminOf"]> {
  return db
    .selectFrom("memberships as own")
    .innerJoin("teams as t", "t.id", "own.team_id")
    .innerJoin("memberships as admin", "admin.team_id", "t.id")
    .select(["t.id", "t.name"])
    .where("own.user_id", "=", userId)
    .where("own.is_admin", "=", true)
    .where("admin.is_admin", "=", true)
    .groupBy("t.id")
    .having((eb) => eb.fn.countAll(), "=", 1)
    .orderBy("t.name")
    .execute();
}

/** The row stays without its person, so that others' points and the club's totals do not move. */
async function anonymise(write: TeamWrite, memberId: string, name: string): Promise<void> {
  const { db } = write;
  await eraseClubRecords(write, memberId);
  await db.deleteFrom("availability").where("membership_id", "=", memberId).execute();
  await db.deleteFrom("claims").where("membership_id", "=", memberId).execute();
  await db
    .updateTable("memberships")
    // Counted as having left, since an admin could restore someone who was removed.
    .set({ user_id: null, name, avatar_url: null, removed: false })
    .where("id", "=", memberId)
    .execute();
}

export async function deleteAccount(accountWrite: AccountWrite): Promise<void> {
  const { db, account } = accountWrite;
  const placeholder = translators[account.language].t("accounts.formerPlayer");
  for (const { write, memberId, active } of await lockOwnMemberships(accountWrite)) {
    if (active) await endMembership(write, memberId, "left");
    await anonymise(write, memberId, placeholder);
  }
  await voidMagicLinks(db, account.email);
  await revokeAllSessions(db, account.id);
  await db.deleteFrom("users").where("id", "=", account.id).execute();
  await dropMailTo(db, account.email);
}
