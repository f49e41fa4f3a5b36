import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";

import { LaunchError, type LaunchOptions } from "./options";

const DEV_FOLDER = join(__dirname, "..");
const START_TIMEOUT_MS = 120_000;

/** Runs a Node program for as long as the launcher runs, and the launcher no longer than it. */
function runAlongside(args: string[], variables: Record<string, string | undefined>): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd: DEV_FOLDER,
    env: { ...process.env, ...variables },
    stdio: ["ignore", "inherit", "inherit"],
  });
  process.on("exit", () => child.kill());
  return child.on("exit", (code) => process.exit(code ?? 1));
}

export function runServer({ databaseUrl, ports, publicUrl }: LaunchOptions, smtpUrl: string): void {
  runAlongside([require.resolve("tsx/cli"), "watch", "--clear-screen=false", "server-entry.mts"], {
    DATABASE_URL: databaseUrl.href,
    HOST: "127.0.0.1",
    PORT: String(ports.api),
    PUBLIC_URL: publicUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Fantamates <team@fantamates.test>",
    TRUSTED_PROXIES: "1",
    LOG_LEVEL: process.env.LOG_LEVEL || "warn",
    DEV_TOOLS_PORT: String(ports.tools),
  });
}

export function runApp({ lan, ports, publicUrl }: LaunchOptions): void {
  const expo = require.resolve("expo/bin/cli");
  runAlongside([expo, "start", lan ? "--lan" : "--localhost", "--port", String(ports.app)], {
    // With these, Expo needs no network and no account.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_BONJOUR: "0",
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    // One bundle, as on a phone, so that the app can be tried offline.
    EXPO_NO_METRO_LAZY: "1",
    EXPO_PUBLIC_API_URL: publicUrl,
    DEV_API_PORT: String(ports.api),
    DEV_TOOLS_PORT: String(ports.tools),
  });
}

export async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port, "localhost");
  await once(probe, "listening").catch(() => {
    throw new LaunchError(`Port ${port} is in use: set PORT to the first of three free ones.`);
  });
  await once(probe.close(), "close");
}

export async function waitUntilHealthy(origin: string): Promise<void> {
  for (const deadline = Date.now() + START_TIMEOUT_MS; Date.now() < deadline; await pause(200)) {
    const response = await fetch(`${origin}/health`).catch(() => undefined);
    if (response?.ok) return;
  }
  throw new LaunchError(`Nothing answered at ${origin}: the lines above should say why.`);
}
