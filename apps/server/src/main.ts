import { existsSync } from "node:fs";
import { join } from "node:path";

import { startServer } from "./server";
import { readSettings, SettingsError } from "./settings";

const webBuild = join(import.meta.dirname, "../../mobile/dist");

try {
  const settings = readSettings(process.env);
  const webRoot = existsSync(join(webBuild, "index.html")) ? webBuild : undefined;
  const server = await startServer(settings, { webRoot });
  server.services.log.info(
    { host: settings.host, port: server.port, webApp: Boolean(webRoot) },
    "listening",
  );

  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.stop();
} catch (error) {
  const reason =
    error instanceof SettingsError
      ? error.message
      : `${String(error)}\nCheck DATABASE_URL, HOST and PORT.`;
  process.stderr.write(`Fantamates cannot start.\n${reason}\n`);
  process.exit(1);
}
