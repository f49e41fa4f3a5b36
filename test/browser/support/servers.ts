import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

import { expect } from "@playwright/test";
import type { Email } from "postal-mime";

import { createTestDatabase } from "../../support/databases";
import { openMailbox, type Mailbox } from "../../support/mailbox";

export interface AppServer {
  url: string;
  mailbox: Pick<Mailbox, "nextTo">;
  stop: () => Promise<unknown>;
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** What `npm run build` made, run as `npm start` runs it, on a database and mailbox of its own. */
export async function startBuiltServer(): Promise<AppServer> {
  const [database, mailbox] = await Promise.all([createTestDatabase(), openMailbox()]);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["apps/server/dist/main.js"], {
    stdio: "inherit",
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: "5",
      HOST: "127.0.0.1",
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: "Fantamates <team@fantamates.test>",
      // Lets each test claim a network of its own, and so rate limits of its own.
      TRUSTED_PROXIES: "1",
      LOG_LEVEL: "error",
    },
  });
  const exited = once(child, "exit");

  async function stop() {
    child.kill();
    await exited;
    return Promise.all([mailbox.close(), database.drop()]);
  }

  try {
    const health = () => fetch(`${url}/health`).then(({ status }) => status, String);
    await expect.poll(health, { timeout: 60_000, intervals: [100] }).toBe(200);
  } catch {
    await stop();
    throw new Error(
      "The built server did not start. Run `npm run build`, and then this, from the root.",
    );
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
