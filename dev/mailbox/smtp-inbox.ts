import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import PostalMime, { type Email } from "postal-mime";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface SmtpInbox {
  port: number;
  url: string;
  /** Oldest first. */
  received: Email[];
  close: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openSmtpInbox(port = 0, options: SMTPServerOptions = {}): Promise<SmtpInbox> {
  const received: Email[] = [];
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
  // A sender that is stopped mid-mail resets its connection.
  smtp.on("error", () => {});
  await new Promise<void>((resolve) => smtp.listen(port, "127.0.0.1", resolve));
  const address = smtp.server.address() as AddressInfo;

  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    received,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
