import { createClient, tokensInMemory } from "@fantamates/client";
import type { Api } from "@fantamates/domain/contract/calls";

import type { SmtpInbox } from "../mailbox/smtp-inbox";
import { PASSWORD } from "../test-logins";

/** Registers a person the first time that they are asked for. */
export type AccountOf = (person: { name: string; email: string }) => Promise<Api>;

export function demoAccounts(baseUrl: string, _inbox: SmtpInbox): AccountOf {
  const accounts = new Map<string, Promise<Api>>();

  async function register(displayName: string, email: string): Promise<Api> {
    const tokens = tokensInMemory();
    const { api } = createClient({ baseUrl, tokens, timeoutMs: 60_000 });
    await tokens.write(await api.register({ body: { email, password: PASSWORD, displayName } }));
    return api;
  }

  return ({ name, email }) => {
    const account = accounts.get(email) ?? register(name, email);
    accounts.set(email, account);
    return account;
  };
}
