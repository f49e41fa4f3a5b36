import { timingSafeEqual } from "node:crypto";

import type { User } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";
import { MAGIC_LINK } from "@fantamates/domain/rules/magic-link";

import { databaseNow } from "../../db/expressions";
import type { Call } from "../../http/handler";
import { dropMailTo, queueMail } from "../../mail/queue-mail";
import { digestOf } from "../../secrets";
import type { Settings } from "../../settings";
import { type Account, type AccountWrite, asUser, updateAccount, writeAccount } from "./account";
import { refuseTakenAddress, replaceAddress } from "./confirmations";
import { expiryIn } from "./expiry";
import { ACCOUNT_LIMITS } from "./limits";
import { newCode } from "./magic-links";
import { addressChangedMail, newAddressMail } from "./mails";
import { proveOwnership } from "./passwords";
import { revokeOtherFamilies } from "./sessions";

export async function requestEmailChange(call: Call<"requestEmailChange">): Promise<void> {
  const { throttle } = call.services;
  const { email, password } = call.body;
  if ((await proveOwnership(call, password)).email === email) throw new ApiError("email_unchanged");
  await throttle.spend(ACCOUNT_LIMITS.confirmationsFromAccount, call.caller.userId);
  await refuseTakenAddress(call.services.db, email);
  await throttle.spend(ACCOUNT_LIMITS.confirmationsToAddress, email);

  await writeAccount(call, async ({ db, account, familyHash }) => {
    const code = newCode();
    const { expires_at } = await db
      .insertInto("address_changes")
      .values({
        user_id: account.id,
        family_hash: familyHash,
        email,
        code_hash: digestOf(code),
        expires_at: expiryIn(`${MAGIC_LINK.minutes} minutes`),
      })
      .returning("expires_at")
      .executeTakeFirstOrThrow();
    await queueMail(db, newAddressMail({ email, language: account.language }, code), expires_at);
  });
}

async function tryCode(write: AccountWrite, email: string, code: string): Promise<boolean> {
  const tried = await write.db
    .updateTable("address_changes")
    .set((eb) => ({ code_tries: eb("code_tries", "+", 1) }))
    .where((eb) => eb.and({ user_id: write.account.id, family_hash: write.familyHash, email }))
    .where("code_tries", "<", MAGIC_LINK.codeTries)
    .where("expires_at", ">", databaseNow)
    .returning("code_hash")
    .execute();
  return tried.some(({ code_hash }) => timingSafeEqual(code_hash, digestOf(code)));
}

/** The old mailbox may be someone else's by now, so it is not told the new address. */
async function moveTo(write: AccountWrite, email: string, settings: Settings): Promise<Account> {
  const { db, account } = write;
  await replaceAddress(write, email);
  await revokeOtherFamilies(write);
  await dropMailTo(db, account.email);
  if (account.email_confirmed_at)
    await queueMail(db, addressChangedMail(account, settings.operator.email));
  return updateAccount(db, account.id, { email_confirmed_at: databaseNow });
}

export async function confirmEmailChange(call: Call<"confirmEmailChange">): Promise<User> {
  const { email, code } = call.body;
  const moved = await writeAccount(call, async (write) => {
    // A repeat after a lost reply.
    if (write.account.email === email) return write.account;
    return (await tryCode(write, email, code)) && moveTo(write, email, call.services.settings);
  });
  // Thrown out here, so that the try is counted.
  if (!moved) throw new ApiError("address_code_wrong");
  return asUser(moved);
}
