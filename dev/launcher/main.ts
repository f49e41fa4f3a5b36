import { serve } from "@hono/node-server";
import { Hono } from "hono";

import { createMailboxPages } from "../mailbox/pages";
import { openSmtpInbox } from "../mailbox/smtp-inbox";
import { createPushRelay } from "../push/relay";
import { seed } from "../seed";
import { PASSWORD, TEST_LOGINS } from "../test-logins";
import { hasAccounts, prepareDatabase } from "./database";
import { LaunchError, readOptions, type LaunchOptions } from "./options";
import { requireFreePort, runApp, runServer, waitUntilHealthy } from "./processes";

function printWelcome({ publicUrl, lan }: LaunchOptions): void {
  const onPhone = lan
    ? `the same address in its browser, or ${publicUrl.replace("http", "exp")} in Expo Go`
    : "npm run dev -- --lan";
  const logins = TEST_LOGINS.map(({ email, about }) => `  ${email.padEnd(22)}${about}`);
  console.log(`
Fantamates is running. Ctrl-C stops it.

  App          ${publicUrl}
  Mailbox      ${publicUrl}/dev/mailbox
  On a phone   ${onPhone}
  Fresh data   npm run dev -- --reset

Test logins, all with the password "${PASSWORD}":
${logins.join("\n")}
`);
}

async function launch(): Promise<void> {
  const options = readOptions();
  const { databaseUrl, ports } = options;
  await Promise.all(Object.values(ports).map(requireFreePort));
  await prepareDatabase(databaseUrl, options.reset);

  const inbox = await openSmtpInbox();
  const tools = new Hono()
    .route("/dev/mailbox", createMailboxPages(inbox.received))
    .route("/dev/push", createPushRelay());
  serve({ fetch: tools.fetch, hostname: "127.0.0.1", port: ports.tools });
  runServer(options, inbox.url);
  runApp(options);

  const apiUrl = `http://127.0.0.1:${ports.api}`;
  await waitUntilHealthy(apiUrl);
  if (!(await hasAccounts(databaseUrl))) {
    console.log("Making the demo teams…");
    await seed(apiUrl, inbox).catch((error: unknown) => {
      console.error(error, "\nThe demo data is incomplete: start again with --reset.");
    });
  }
  await waitUntilHealthy(`http://localhost:${ports.app}`);
  printWelcome(options);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

launch().catch((error: unknown) => {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exit(1);
});
