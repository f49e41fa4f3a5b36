import { randomInt, timingSafeEqual } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import { MAGIC_LINK } from "@fantamates/domain/rules/magic-link";
import { sql } from "kysely";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { clientAddress } from "../../http/client-address";
import type { Call } from "../../http/handler";
import { requestLanguage } from "../../http/request-input";
import { isWithin } from "../../http/throttle";
import { queueMail } from "../../mail/queue-mail";
import { digestOf, newSecret } from "../../secrets";
import { expiryIn } from "./expiry";
import { ACCOUNT_LIMITS } from "./limits";
import { magicLinkMail } from "./mails";

export interface MagicLink {
  email: string;
  token_hash: Buffer;
}

export function newCode(): string {
  return String(randomInt(10 ** MAGIC_LINK.codeDigits)).padStart(MAGIC_LINK.codeDigits, "0");
}

/** An address may have no account, and so no row to lock. Take this after the account's lock. */
async function lockAddress(db: Database, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(db);
}

const liveLinks = (db: Database) =>
  db
    .selectFrom("magic_links")
    .select(["email", "token_hash"])
    .where("expires_at", ">", databaseNow);

/** Never looks at accounts, so neither its answer nor its timing tells who has one. */
export async function requestMagicLink(call: Call<"requestMagicLink">): Promise<void> {
  const { throttle, settings } = call.services;
  const { email } = call.body;
  const network = clientAddress(call);
  await throttle.spend(ACCOUNT_LIMITS.linksFromNetworkToAddress, `${network} ${email}`);
  await throttle.spend(ACCOUNT_LIMITS.dailyLinksFromNetworkToAddress, `${network} ${email}`);
  await throttle.spend(ACCOUNT_LIMITS.linksFromNetwork, network);
  const isFlooded = !(await isWithin(throttle, ACCOUNT_LIMITS.linksToAddress, email));

  await call.services.db.transaction().execute(async (db) => {
    await lockAddress(db, email);
    // Refusing outright would let strangers lock the owner out. This way one link always works.
    if (isFlooded && (await liveLinks(db).where("email", "=", email).executeTakeFirst())) return;

    const [token, code] = [newSecret(), newCode()];
    const { expires_at } = await db
      .insertInto("magic_links")
      .values({
        email,
        token_hash: digestOf(token),
        code_hash: digestOf(code),
        expires_at: expiryIn(`${MAGIC_LINK.minutes} minutes`),
      })
      .returning("expires_at")
      .executeTakeFirstOrThrow();
    const recipient = { email, language: requestLanguage(call.http) };
    const url = `${settings.publicUrl}/continue?token=${token}`;
    await queueMail(db, magicLinkMail(recipient, url, code), expires_at);
  });
}

export function linkWithToken(db: Database, token: string): Promise<MagicLink> {
  return liveLinks(db)
    .where("token_hash", "=", digestOf(token))
    .executeTakeFirstOrThrow(() => new ApiError("sign_in_link_spent"));
}

/** Wrong guesses use up the codes but not the links, which a stranger could otherwise void. */
export async function linkWithCode(
  pool: Database,
  email: string,
  code: string,
): Promise<MagicLink> {
  const tried = await pool.transaction().execute(async (db) => {
    await lockAddress(db, email);
    return db
      .updateTable("magic_links")
      .set((eb) => ({ code_tries: eb("code_tries", "+", 1) }))
      .where("email", "=", email)
      .where("code_tries", "<", MAGIC_LINK.codeTries)
      .where("expires_at", ">", databaseNow)
      .returning(["email", "token_hash", "code_hash"])
      .execute();
  });
  const link = tried.find(({ code_hash }) => timingSafeEqual(code_hash, digestOf(code)));
  if (!link) throw new ApiError("sign_in_code_wrong");
  return link;
}

export async function voidMagicLinks(db: Database, email: string): Promise<MagicLink[]> {
  await lockAddress(db, email);
  return db
    .deleteFrom("magic_links")
    .where("email", "=", email)
    .returning(["email", "token_hash"])
    .execute();
}

/** Using one link voids all that its address was sent. Of two uses at once, one is refused. */
export async function spendMagicLink(db: Database, link: MagicLink): Promise<void> {
  const voided = await voidMagicLinks(db, link.email);
  if (!voided.some(({ token_hash }) => token_hash.equals(link.token_hash)))
    throw new ApiError("sign_in_link_spent");
}
