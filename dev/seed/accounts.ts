import { setTimeout as pause } from "node:timers/promises";

import { createClient, tokensInMemory } from "@fantamates/client";
import type { Api } from "@fantamates/domain/contract/calls";

import type { SmtpInbox } from "../mailbox/smtp-inbox";
import { PASSWORD } from "../test-logins";

/** Registers a person the first time that they are asked for. */
export type AccountOf = (person: { name: string; email: string }) => Promise<Api>;

const MAIL_TIMEOUT_MS = 30_000;

async function mailedToken({ received }: SmtpInbox, email: string): Promise<string> {
  for (const deadline = Date.now() + MAIL_TIMEOUT_MS; Date.now() < deadline; await pause(20)) {
    const mail = received.find(({ to }) => to?.[0]?.address === email);
    const token = /token=([\w-]+)/.exec(mail?.text ?? "")?.[1];
    if (token) return token;
  }
  throw new Error(`No confirmation mail reached ${email}.`);
}

export function demoAccounts(baseUrl: string, inbox: SmtpInbox): AccountOf {
  const accounts = new Map<string, Promise<Api>>();

  async function register(displayName: string, email: string): Promise<Api> {
    const tokens = tokensInMemory();
    const { api } = createClient({ baseUrl, tokens, timeoutMs: 60_000 });
    await tokens.write(await api.register({ body: { email, password: PASSWORD, displayName } }));
    await api.confirmEmail({ body: { token: await mailedToken(inbox, email) } });
    return api;
  }

  return ({ name, email }) => {
    const account = accounts.get(email) ?? register(name, email);
    accounts.set(email, account);
    return account;
  };
}
