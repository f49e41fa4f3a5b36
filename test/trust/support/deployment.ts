import { createDatabase, createPool } from "@fantamates/server/db/pool";
import { createLog } from "@fantamates/server/log";
import type { SMTPServerOptions } from "smtp-server";
import { onTestFinished } from "vitest";

import { createTestDatabase } from "../../support/databases";
import { openMailbox } from "../../support/mailbox";
import { spawnServer } from "../../support/server-process";

/** An empty database and a mailbox, for a test to start server processes on. */
export async function createDeployment(smtp: SMTPServerOptions = {}) {
  const [database, mailbox] = await Promise.all([createTestDatabase(), openMailbox(0, smtp)]);
  const pool = createPool({ databaseUrl: database.url, databasePoolSize: 1 }, createLog("silent"));
  onTestFinished(async () => {
    await pool.end();
    await Promise.all([mailbox.close(), database.drop()]);
  });

  async function start() {
    const running = await spawnServer({ DATABASE_URL: database.url, SMTP_URL: mailbox.url });
    onTestFinished(() => running.kill("SIGKILL"));
    return running;
  }
  return {
    databaseName: database.name,
    databaseUrl: database.url,
    db: createDatabase(pool),
    mailbox,
    start,
  };
}
