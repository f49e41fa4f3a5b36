import type { SignedIn } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";
import { signOutKeyOf } from "@fantamates/domain/rules/sign-out-key";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { digestOf, newSecret } from "../../secrets";
import { announceRevocation } from "../live/revocation";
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

async function revoke(
  db: Database,
  userId: string,
  family?: [match: "=" | "!=", hash: Buffer],
): Promise<void> {
  const all = db.deleteFrom("sessions").where("user_id", "=", userId);
  await (family ? all.where("family_hash", ...family) : all).execute();
  await announceRevocation(db, userId);
}

export function revokeAllSessions(db: Database, userId: string): Promise<void> {
  return revoke(db, userId);
}

export function revokeFamily({ db, account, familyHash }: AccountWrite): Promise<void> {
  return revoke(db, account.id, ["=", familyHash]);
}

export function revokeOtherFamilies({ db, account, familyHash }: AccountWrite): Promise<void> {
  return revoke(db, account.id, ["!=", familyHash]);
}

const liveFamily = (db: Database, familyHash: Buffer) =>
  db
    .selectFrom("sessions")
    .select(["id", "user_id"])
    .where("family_hash", "=", familyHash)
    .where("refresh_expires_at", ">", databaseNow);

async function lockFamily(db: Database, familySecret: string): Promise<AccountWrite | undefined> {
  const familyHash = digestOf(familySecret);
  const relative = await liveFamily(db, familyHash).limit(1).executeTakeFirst();
  const account = relative && (await lockAccount(db, { id: relative.user_id }));
  return account && { db, account, familyHash };
}

export function revokeByKey(pool: Database, signOutKey: string): Promise<void> {
  return pool.transaction().execute(async (db) => {
    const write = await lockFamily(db, signOutKey);
    if (write) await revokeFamily(write);
  });
}

async function rotate(db: Database, refreshToken: string): Promise<SignedIn | undefined> {
  const familySecret = signOutKeyOf(refreshToken);
  const write = await lockFamily(db, familySecret);
  if (!write) return undefined;

  const { account, familyHash } = write;
  const held = await liveFamily(db, familyHash)
    .where("refresh_hash", "=", digestOf(refreshToken))
    .executeTakeFirst();
  if (!held) {
    await revokeFamily(write);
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
