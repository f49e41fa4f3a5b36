import { expect } from "@playwright/test";
import type { Email } from "postal-mime";

import { createTestDatabase } from "../../support/databases";
import { openMailbox, type Mailbox } from "../../support/mailbox";
import { spawnServer } from "../../support/server-process";

export interface AppServer {
  url: string;
  mailbox: Pick<Mailbox, "nextTo">;
  stop: () => Promise<unknown>;
}

/** What `npm run build` made, on a database and mailbox of its own. */
export async function startBuiltServer(): Promise<AppServer> {
  const [database, mailbox] = await Promise.all([createTestDatabase(), openMailbox()]);
  const environment = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, LOG_LEVEL: "error" };
  const { url, kill } = await spawnServer(environment, { stdout: "inherit" });

  async function stop() {
    await kill();
    return Promise.all([mailbox.close(), database.drop()]);
  }
  return { url, mailbox, stop };
}

/** A running `npm run dev`, which spares a build while a test is being written. */
export function devServerAt(url: string): AppServer {
  const taken = new Set<string | undefined>();

  async function nextTo(to: string, subject = /./) {
    let found: Email | undefined;
    await expect(async () => {
      const received: Email[] = await (await fetch(`${url}/dev/mailbox/messages`)).json();
      found = received
        .filter((mail) => mail.to?.[0]?.address === to && subject.test(mail.subject ?? ""))
        .find((mail) => !taken.has(mail.messageId));
      expect(found, `a mail to ${to}`).toBeDefined();
    }).toPass({ timeout: 30_000 });
    taken.add(found!.messageId);
    return found!;
  }
  return { url, mailbox: { nextTo }, stop: async () => {} };
}
