import { type ServerOptions, startServer } from "@fantamates/server/server";
import { readSettings } from "@fantamates/server/settings";
import { pino } from "pino";
import { afterAll, inject } from "vitest";

import { createTestDatabase } from "./databases";
import { httpClient } from "./http";
import { openMailbox } from "./mailbox";

export const PUBLIC_URL = "https://fantamates.test";

export function testEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "5",
    PORT: "0",
    PUBLIC_URL,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Fantamates <team@fantamates.test>",
  };
}

/** The real server on a database and mailbox of its own. Await it at the top of a test file. */
export async function startTestServer(options: ServerOptions = {}, environment = {}) {
  const database = await createTestDatabase(inject("templateDatabase"));
  const mailbox = await openMailbox();
  const settings = readSettings({ ...testEnvironment(database.url, mailbox.url), ...environment });
  const server = await startServer(settings, {
    log: pino({ level: "error" }),
    importThread: new URL("../../apps/server/dist/import-thread.js", import.meta.url),
    ...options,
  });
  afterAll(async () => {
    await server.stop();
    await Promise.all([mailbox.close(), database.drop()]);
  });

  const url = `http://127.0.0.1:${server.port}`;
  const { services } = server;
  return { url, mailbox, services, db: services.db, stranger: httpClient(url) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
