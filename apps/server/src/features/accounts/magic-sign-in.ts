import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Reply } from "@fantamates/domain/contract/calls";
import type { Language } from "@fantamates/domain/rules/languages";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { clientAddress } from "../../http/client-address";
import type { Call } from "../../http/handler";
import { requestLanguage } from "../../http/request-input";
import { limitFailures } from "../../http/throttle";
import { translators } from "../../translate";
import { type Account, createAccount, lockAccount, updateAccount } from "./account";
import { ACCOUNT_LIMITS } from "./limits";
import { linkWithCode, linkWithToken, type MagicLink, spendMagicLink } from "./magic-links";
import { revokeAllSessions, startSession } from "./sessions";

/** Whoever registered the address may not be its owner, so nothing of theirs may keep working. */
async function handToAddressOwner(db: Database, { id }: Account): Promise<Account> {
  await revokeAllSessions(db, id);
  await db.deleteFrom("email_confirmations").where("user_id", "=", id).execute();
  await db.deleteFrom("calendar_feeds").where("user_id", "=", id).execute();
  return updateAccount(db, id, { password_hash: null, email_confirmed_at: databaseNow });
}

async function signInWith(
  db: Database,
  link: MagicLink,
  language: Language,
): Promise<Reply<"verifyMagicLink">> {
  const created = await createAccount(db, {
    email: link.email,
    email_confirmed_at: databaseNow,
    // Not a part of the address, which teammates may not see. The app asks for the name next.
    display_name: translators[language].t("accounts.unnamed"),
    language,
  });
  const found = created ?? (await lockAccount(db, { email: link.email }));
  // The account was deleted or its address corrected just now, and either voids the link.
  if (!found) throw new ApiError("sign_in_link_spent");
  await spendMagicLink(db, link);

  const passwordRevoked = found.email_confirmed_at === null;
  const account = passwordRevoked ? await handToAddressOwner(db, found) : found;
  const session = await startSession(db, account, { byMagicLink: true });
  return { ...session, isNewAccount: created !== undefined, passwordRevoked };
}

export function verifyMagicLink(call: Call<"verifyMagicLink">): Promise<Reply<"verifyMagicLink">> {
  const { db: pool, throttle } = call.services;
  const { token, email = "", code = "" } = call.body;
  return limitFailures(
    throttle,
    [[ACCOUNT_LIMITS.failuresFromNetwork, clientAddress(call)]],
    async () => {
      const link = await (token ? linkWithToken(pool, token) : linkWithCode(pool, email, code));
      return pool.transaction().execute((db) => signInWith(db, link, requestLanguage(call.http)));
    },
  );
}
