import type { SignedIn } from "@fantamates/domain/contract/accounts/schemas";
import { ApiError } from "@fantamates/domain/contract/api-error";

import { clientAddress } from "../../http/client-address";
import type { Call } from "../../http/handler";
import { requestLanguage } from "../../http/request-input";
import { isWithin } from "../../http/throttle";
import { createAccount } from "./account";
import { mailConfirmation, refuseTakenAddress } from "./confirmations";
import { ACCOUNT_LIMITS } from "./limits";
import { hashPassword } from "./passwords";
import { startSession } from "./sessions";

export async function register(call: Call<"register">): Promise<SignedIn> {
  const { services, body, http } = call;
  const { throttle, settings } = services;
  await throttle.spend(ACCOUNT_LIMITS.registrationsFromNetwork, clientAddress(call));
  await refuseTakenAddress(services.db, body.email);
  const mayMail = await isWithin(throttle, ACCOUNT_LIMITS.confirmationsToAddress, body.email);
  const passwordHash = await hashPassword(body.password);

  return services.db.transaction().execute(async (db) => {
    const account = await createAccount(db, {
      email: body.email,
      password_hash: passwordHash,
      display_name: body.displayName,
      language: requestLanguage(http),
    });
    if (!account) throw new ApiError("email_taken");
    if (mayMail) await mailConfirmation(db, settings, account);
    return startSession(db, account);
  });
}
