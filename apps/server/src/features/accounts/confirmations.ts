import type { SignedIn, User } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";
import pg from "pg";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { Call } from "../../http/handler";
import { queueMail } from "../../mail/queue-mail";
import { digestOf, newSecret } from "../../secrets";
import type { Settings } from "../../settings";
import {
  type Account,
  type AccountWrite,
  asUser,
  findAccount,
  ownAccount,
  updateAccount,
  writeAccount,
} from "./account";
import { expiryIn } from "./expiry";
import { ACCOUNT_LIMITS } from "./limits";
import { voidMagicLinks } from "./magic-links";
import { confirmationMail } from "./mails";
import { authenticate, lockAuthenticated } from "./passwords";
import { startSession } from "./sessions";

const CONFIRMATION_LIFE = "7 days";

export async function mailConfirmation(
  db: Database,
  { publicUrl }: Settings,
  account: Account,
): Promise<void> {
  const token = newSecret();
  await db
    .insertInto("email_confirmations")
    .values({
      token_hash: digestOf(token),
      user_id: account.id,
      expires_at: expiryIn(CONFIRMATION_LIFE),
    })
    .execute();
  await queueMail(db, confirmationMail(account, `${publicUrl}/confirm?token=${token}`));
}

/** Asked before a mail is counted, so that nobody can use up the allowance of another's address. */
export async function refuseTakenAddress(db: Database, email: string): Promise<void> {
  if (await findAccount(db, { email })) throw new ApiError("email_taken");
}

function refuseConfirmed(account: Account): void {
  if (account.email_confirmed_at) throw new ApiError("email_already_confirmed");
}

export async function resendConfirmation(call: Call<"resendConfirmation">): Promise<void> {
  const { throttle, settings } = call.services;
  const { id, email } = await ownAccount(call);
  await throttle.spend(ACCOUNT_LIMITS.confirmationsFromAccount, id);
  await throttle.spend(ACCOUNT_LIMITS.confirmationsToAddress, email);
  await writeAccount(call, async ({ db, account }) => {
    refuseConfirmed(account);
    await mailConfirmation(db, settings, account);
  });
}

function asTakenAddress(error: unknown): never {
  const isTaken = error instanceof pg.DatabaseError && error.constraint === "users_email_key";
  throw isTaken ? new ApiError("email_taken") : error;
}

/** Nothing that was mailed to the old address works afterwards. */
export async function replaceAddress(
  { db, account }: AccountWrite,
  email: string,
): Promise<Account> {
  await voidMagicLinks(db, account.email);
  for (const table of ["email_confirmations", "address_changes", "unsubscribe_tokens"] as const)
    await db.deleteFrom(table).where("user_id", "=", account.id).execute();
  return updateAccount(db, account.id, { email }).catch(asTakenAddress);
}

export async function correctEmail(call: Call<"correctEmail">): Promise<User> {
  const { throttle, settings } = call.services;
  const { email } = call.body;
  const before = await ownAccount(call);
  refuseConfirmed(before);
  await throttle.spend(ACCOUNT_LIMITS.confirmationsFromAccount, before.id);
  if (email !== before.email) await refuseTakenAddress(call.services.db, email);
  await throttle.spend(ACCOUNT_LIMITS.confirmationsToAddress, email);

  return writeAccount(call, async (write) => {
    refuseConfirmed(write.account);
    const corrected = await replaceAddress(write, email);
    await mailConfirmation(write.db, settings, corrected);
    return asUser(corrected);
  });
}

function addresseeOf(db: Database, token: string): Promise<{ id: string; email: string }> {
  return db
    .selectFrom("email_confirmations as c")
    .innerJoin("users as u", "u.id", "c.user_id")
    .select(["u.id", "u.email"])
    .where("c.token_hash", "=", digestOf(token))
    .where("c.expires_at", ">", databaseNow)
    .executeTakeFirstOrThrow(() => new ApiError("confirmation_link_spent"));
}

// The link is not used up: alone it can do nothing, and opening it again should not look broken.
async function confirm(db: Database, account: Account, token: string): Promise<Account> {
  const addressee = await addresseeOf(db, token);
  if (addressee.id !== account.id) throw new ApiError("confirmation_for_other_account");
  if (account.email_confirmed_at) return account;
  return updateAccount(db, account.id, { email_confirmed_at: databaseNow });
}

export function confirmEmail(call: Call<"confirmEmail">): Promise<User> {
  return writeAccount(call, async ({ db, account }) =>
    asUser(await confirm(db, account, call.body.token)),
  );
}

export async function confirmEmailWithPassword(
  call: Call<"confirmEmailWithPassword">,
): Promise<SignedIn> {
  const { token, password } = call.body;
  const { email } = await addresseeOf(call.services.db, token);
  const checked = await authenticate(call, { email, password }, "password_wrong");
  return call.services.db.transaction().execute(async (db) => {
    const account = await lockAuthenticated(db, checked);
    return startSession(db, await confirm(db, account, token));
  });
}
