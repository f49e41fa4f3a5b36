import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import type { Logger } from "pino";

import { createApp } from "./app";
import { migrate } from "./db/migrate";
import { createDatabase, createPool } from "./db/pool";
import { createFileReaders } from "./features/imports/file-reader";
import { openChangeFeed } from "./features/live/change-feed";
import type { PushGateway } from "./features/notifications/push-gateway";
import { createThrottle } from "./http/throttle";
import { startWorker } from "./jobs/worker";
import { createLog } from "./log";
import { createMailer } from "./mail/mailer";
import type { Services } from "./services";
import type { Settings } from "./settings";

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than the idle time of the usual proxies, which would otherwise reuse a closing socket.
const KEEP_ALIVE_MS = 125_000;

export interface ServerOptions {
  pushGateway?: PushGateway;
  log?: Logger;
  /** The folder of the built web app. */
  webRoot?: string;
  /** What runs `import-thread.ts`, when its build is not beside this server's. */
  importThread?: URL;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Finishes the requests and jobs under way, then lets go of every connection. */
  stop: () => Promise<void>;
}

async function drain(http: Server): Promise<void> {
  const sweep = setInterval(() => http.closeIdleConnections(), 25);
  const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  {
    pushGateway,
    webRoot,
    importThread = new URL("import-thread.js", import.meta.url),
    log = createLog(settings.logLevel),
  }: ServerOptions = {},
): Promise<RunningServer> {
  const pool = createPool(settings, log);
  await migrate(pool, log);

  const db = createDatabase(pool);
  const services: Services = {
    settings,
    db,
    log,
    pushGateway,
    mailer: createMailer(settings),
    throttle: createThrottle(pool),
    fileReaderFor: createFileReaders(importThread),
    changes: await openChangeFeed({ settings, db, log }),
  };
  const worker = await startWorker(pool, services);

  const listener = getRequestListener(createApp(services, webRoot).fetch);
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, listener);
  await once(http.listen(settings.port, settings.host), "listening");

  return {
    port: (http.address() as AddressInfo).port,
    services,
    async stop() {
      await Promise.all([drain(http), services.changes.close(), worker.stop()]);
      await pool.end();
    },
  };
}
