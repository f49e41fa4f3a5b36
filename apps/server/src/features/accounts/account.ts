import type { User } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";
import type { InsertObject, Selectable, UpdateObject } from "kysely";

import type { Database, Tables } from "../../db/tables";
import type { UserCaller } from "../../http/handler";
import type { Services } from "../../services";

export type Account = Selectable<Tables["users"]>;

/** An open transaction that holds the lock of the caller's account. */
export interface AccountWrite {
  db: Database;
  account: Account;
  /** The family of the caller's own session. */
  familyHash: Buffer;
}

export interface UserCall {
  services: Services;
  caller: UserCaller;
}

export function asUser(account: Account): User {
  return {
    id: account.id,
    email: account.email,
    emailConfirmed: account.email_confirmed_at !== null,
    hasPassword: account.password_hash !== null,
    displayName: account.display_name,
    avatarUrl: account.avatar_url,
    language: account.language,
  };
}

const COLUMNS = [
  "id",
  "email",
  "email_confirmed_at",
  "password_hash",
  "display_name",
  "language",
  "avatar_url",
  "created_at",
] as const;

type AccountKey = { id: string } | { email: string };

const accountWith = (db: Database, key: AccountKey) =>
  db
    .selectFrom("users")
    .select(COLUMNS)
    .where((eb) => eb.and(key));

export function findAccount(db: Database, key: AccountKey): Promise<Account | undefined> {
  return accountWith(db, key).executeTakeFirst();
}

/** Every change to an account or its tokens holds this lock. Take it before any team's. */
export function lockAccount(db: Database, key: AccountKey): Promise<Account | undefined> {
  return accountWith(db, key).forNoKeyUpdate().executeTakeFirst();
}

export async function ownAccount({ services, caller }: UserCall): Promise<Account> {
  const account = await findAccount(services.db, { id: caller.userId });
  if (!account) throw new ApiError("unauthorized");
  return account;
}

/** Gives nothing when the address is taken. */
export function createAccount(
  db: Database,
  values: InsertObject<Tables, "users">,
): Promise<Account | undefined> {
  return db
    .insertInto("users")
    .values(values)
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
}

export function updateAccount(
  db: Database,
  id: string,
  changes: UpdateObject<Tables, "users">,
): Promise<Account> {
  return db
    .updateTable("users")
    .set(changes)
    .where("id", "=", id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Refuses a caller whose session was revoked while their request waited for the lock. */
export function writeAccount<Result>(
  { services, caller }: UserCall,
  work: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction().execute(async (db) => {
    const account = await lockAccount(db, { id: caller.userId });
    const session = await db
      .selectFrom("sessions")
      .select("family_hash")
      .where("id", "=", caller.sessionId)
      .executeTakeFirst();
    if (!account || !session) throw new ApiError("unauthorized");
    return work({ db, account, familyHash: session.family_hash });
  });
}
