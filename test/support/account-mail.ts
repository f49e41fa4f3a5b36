import { randomUUID } from "node:crypto";

import type { Person } from "./club";
import type { Mailbox } from "./mailbox";

type Inbox = Pick<Mailbox, "nextTo">;

export const newAddress = () => `${randomUUID()}@example.com`;

async function nextLink(mailbox: Inbox, email: string, subject: RegExp) {
  const { text = "" } = await mailbox.nextTo(email, subject);
  const url = new URL(/https?:\S+/.exec(text)![0]);
  return { text, url, token: url.searchParams.get("token")! };
}

export async function nextMagicLink(mailbox: Inbox, email: string) {
  const link = await nextLink(mailbox, email, /^Sign in/);
  return { ...link, code: /^\d{6}$/m.exec(link.text)![0] };
}

export function nextConfirmation(mailbox: Inbox, email: string) {
  return nextLink(mailbox, email, /^Confirm/);
}

export async function confirmAddress(
  mailbox: Inbox,
  { api, email }: Pick<Person, "api" | "email">,
) {
  const { token } = await nextConfirmation(mailbox, email);
  await api.confirmEmail({ body: { token } });
}

export async function nextAddressCode(mailbox: Inbox, email: string) {
  const { text = "" } = await mailbox.nextTo(email, /^Your new address/);
  return /^\d{6}$/m.exec(text)![0];
}
