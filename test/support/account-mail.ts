import type { Mailbox } from "./mailbox";

async function nextLink(mailbox: Mailbox, email: string, subject: RegExp) {
  const { text = "" } = await mailbox.nextTo(email, subject);
  const url = new URL(/https?:\S+/.exec(text)![0]);
  return { text, url, token: url.searchParams.get("token")! };
}

export async function nextMagicLink(mailbox: Mailbox, email: string) {
  const link = await nextLink(mailbox, email, /^Sign in/);
  return { ...link, code: /^\d{6}$/m.exec(link.text)![0] };
}

export function nextConfirmation(mailbox: Mailbox, email: string) {
  return nextLink(mailbox, email, /^Confirm/);
}
