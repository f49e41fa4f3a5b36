import { createTransport } from "nodemailer";

import type { Settings } from "../settings";
import { asHtml, asPlainText, type Mail } from "./mail";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export interface Mailer {
  /** Every try with one `id` has the same Message-ID, by which a mailbox knows a repeat. */
  send(mail: Mail, id?: string): Promise<void>;
}

/** nodemailer reads its options from the URL's query, so whatever is set there stands. */
export function withSafeDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    requireTLS: !LOOPBACK.test(url.hostname) && url.searchParams.get("ignoreTLS") !== "true",
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  // A relay on this machine usually offers STARTTLS with a certificate that nobody signed.
  if (LOOPBACK.test(url.hostname) && url.searchParams.get("requireTLS") === "false") {
    url.searchParams.set("ignoreTLS", "true");
  }
  return url.href;
}

export function createMailer({
  smtpUrl,
  mailFrom,
}: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer {
  const transport = createTransport(withSafeDefaults(smtpUrl));
  const domain = mailFrom.replace(/^.*@|>$/g, "");
  return {
    async send(mail, id) {
      await transport.sendMail({
        messageId: id && `<${id}@${domain}>`,
        from: mailFrom,
        to: { name: "", address: mail.to },
        subject: mail.subject,
        text: asPlainText(mail),
        html: await asHtml(mail),
        headers: mail.unsubscribe && {
          "List-Unsubscribe": `<${mail.unsubscribe.oneClickUrl}>`,
          "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
      });
    },
  };
}
