import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { setTimeout as pause } from "node:timers/promises";

import PostalMime, { type Email } from "postal-mime";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox(port = 0, options: SMTPServerOptions = {}) {
  const received: Email[] = [];
  const taken = new Set<Email>();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    closeTimeout: 100,
    onData(stream, _session, done) {
      buffer(stream)
        .then(async (raw) => received.push(await PostalMime.parse(raw)))
        .then(() => done(), done);
    },
    ...options,
  });
  // A sender that is killed mid-mail resets its connection.
  smtp.on("error", () => {});
  await new Promise<void>((resolve) => smtp.listen(port, "127.0.0.1", resolve));
  const address = smtp.server.address() as AddressInfo;
  const allTo = (to: string) => received.filter((mail) => mail.to?.[0]?.address === to);

  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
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
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
