import type { SignedIn } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { digestOf, newSecret } from "../../secrets";
import { type Account, type AccountWrite, asUser, lockAccount } from "./account";
import { expiryIn } from "./expiry";

const SESSION_LIFE = "60 minutes";
// Outlasts a summer break.
const REFRESH_LIFE = "180 days";

interface Origin {
  familySecret?: string;
  parentId?: string;
  byMagicLink?: boolean;
}

export async function startSession(
  db: Database,
  account: Account,
  { familySecret = newSecret(), parentId, byMagicLink }: Origin = {},
): Promise<SignedIn> {
  const sessionToken = newSecret();
  // The token names its family, so an old one is recognised without keeping a row for each.
  const refreshToken = `${newSecret()}.${familySecret}`;
  await db
    .insertInto("sessions")
    .values({
      user_id: account.id,
      family_hash: digestOf(familySecret),
      parent_id: parentId,
      by_magic_link: byMagicLink,
      token_hash: digestOf(sessionToken),
      expires_at: expiryIn(SESSION_LIFE),
      refresh_hash: digestOf(refreshToken),
      refresh_expires_at: expiryIn(REFRESH_LIFE),
    })
    .execute();
  return { sessionToken, refreshToken, user: asUser(account) };
}

export async function revokeFamily(db: Database, familyHash: Buffer): Promise<void> {
  await db.deleteFrom("sessions").where("family_hash", "=", familyHash).execute();
}

export async function revokeAllSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom("sessions").where("user_id", "=", userId).execute();
}

export async function revokeOtherFamilies({
  db,
  account,
  familyHash,
}: AccountWrite): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("user_id", "=", account.id)
    .where("family_hash", "!=", familyHash)
    .execute();
}

async function rotate(db: Database, refreshToken: string): Promise<SignedIn | undefined> {
  const [, familySecret = ""] = refreshToken.split(".");
  const familyHash = digestOf(familySecret);
  const family = db
    .selectFrom("sessions")
    .select(["id", "user_id"])
    .where("family_hash", "=", familyHash)
    .where("refresh_expires_at", ">", databaseNow);

  const relative = await family.limit(1).executeTakeFirst();
  const account = relative && (await lockAccount(db, { id: relative.user_id }));
  if (!account) return undefined;

  const held = await family.where("refresh_hash", "=", digestOf(refreshToken)).executeTakeFirst();
  if (!held) {
    await revokeFamily(db, familyHash);
    return undefined;
  }

  // The token stays good until one of its successors is used: its reply may never arrive.
  await db
    .deleteFrom("sessions")
    .where("family_hash", "=", familyHash)
    .where("id", "!=", held.id)
    .where("parent_id", "is distinct from", held.id)
    .execute();
  return startSession(db, account, { familySecret, parentId: held.id });
}

export async function refreshSession(pool: Database, refreshToken: string): Promise<SignedIn> {
  const renewed = await pool.transaction().execute((db) => rotate(db, refreshToken));
  // Thrown out here, so that a revocation is committed.
  if (!renewed) throw new ApiError("unauthorized");
  return renewed;
}
