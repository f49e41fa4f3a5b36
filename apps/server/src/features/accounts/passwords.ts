import type { SignedIn } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";
import { hash, verify } from "@node-rs/argon2";

import type { Database } from "../../db/tables";
import { clientAddress } from "../../http/client-address";
import type { Call, Http } from "../../http/handler";
import { limitFailures } from "../../http/throttle";
import type { Services } from "../../services";
import {
  type Account,
  findAccount,
  lockAccount,
  ownAccount,
  updateAccount,
  type UserCall,
  writeAccount,
} from "./account";
import { ACCOUNT_LIMITS } from "./limits";
import { revokeOtherFamilies, startSession } from "./sessions";

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string): string => password.normalize("NFKC");

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password));
}

async function matches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalised(password));
  // The same work, so that the time taken does not tell which addresses have an account.
  await hashPassword(password);
  return false;
}

/** The one place that checks a password, so that every route shares the limits on guessing. */
export function authenticate(
  call: { services: Services; http: Http },
  { email, password }: { email: string; password: string },
  refusal: "credentials_wrong" | "password_wrong",
): Promise<Account> {
  const { db, throttle } = call.services;
  const network = clientAddress(call);
  return limitFailures(
    throttle,
    [
      [ACCOUNT_LIMITS.wrongPasswordsFromNetworkForAddress, `${network} ${email}`],
      [ACCOUNT_LIMITS.failuresFromNetwork, network],
      [ACCOUNT_LIMITS.wrongPasswordsForAddress, email],
    ],
    async () => {
      const account = await findAccount(db, { email });
      const isRight = await matches(account?.password_hash, password);
      if (!account || !isRight) throw new ApiError(refusal);
      return account;
    },
  );
}

/** Hashing is too slow to do under the lock, so the password may have been revoked meanwhile. */
export async function lockAuthenticated(db: Database, checked: Account): Promise<Account> {
  const account = await lockAccount(db, { id: checked.id });
  if (account?.password_hash !== checked.password_hash) throw new ApiError("credentials_wrong");
  return account;
}

export async function login(call: Call<"login">): Promise<SignedIn> {
  const checked = await authenticate(call, call.body, "credentials_wrong");
  return call.services.db
    .transaction()
    .execute(async (db) => startSession(db, await lockAuthenticated(db, checked)));
}

/** A phone left unlocked must not be enough to take an account over. */
export async function proveOwnership(
  call: UserCall & { http: Http },
  password: string | undefined,
): Promise<Account> {
  const account = await ownAccount(call);
  const hasPassword = account.password_hash !== null;
  if (hasPassword && password !== undefined)
    return authenticate(call, { email: account.email, password }, "password_wrong");

  const session = await call.services.db
    .selectFrom("sessions")
    .select("by_magic_link")
    .where("id", "=", call.caller.sessionId)
    .executeTakeFirst();
  if (session?.by_magic_link) return account;
  throw new ApiError(hasPassword ? "password_needed" : "mailed_code_needed");
}

export async function setPassword(call: Call<"setPassword">): Promise<void> {
  await proveOwnership(call, call.body.currentPassword);
  const passwordHash = await hashPassword(call.body.password);
  await writeAccount(call, async (write) => {
    await updateAccount(write.db, write.account.id, { password_hash: passwordHash });
    await revokeOtherFamilies(write);
  });
}
