import { setTimeout as pause } from "node:timers/promises";

import { openSmtpInbox } from "@fantamates/dev/mailbox/smtp-inbox";
import type { Email } from "postal-mime";
import type { SMTPServerOptions } from "smtp-server";

export async function openMailbox(port = 0, options: SMTPServerOptions = {}) {
  const { received, ...inbox } = await openSmtpInbox(port, options);
  const taken = new Set<Email>();
  const allTo = (to: string) => received.filter((mail) => mail.to?.[0]?.address === to);

  return {
    ...inbox,
    allTo,
    /** Waits for a mail to this address that no earlier call returned. */
    async nextTo(to: string, subject = /./) {
      for (let waited = 0; waited < 30_000; waited += 25) {
        const mail = allTo(to).find((each) => !taken.has(each) && subject.test(each.subject ?? ""));
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await pause(25);
      }
      throw new Error(`No mail reached ${to}.`);
    },
  };
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
