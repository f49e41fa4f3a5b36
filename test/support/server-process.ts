import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as pause } from "node:timers/promises";

import manifest from "../../package.json";

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return String(port);
}

interface Launch {
  /** Node's arguments, from the project's root. */
  command?: string[];
  stdout?: "pipe" | "inherit" | "ignore";
}

/** The built server as a process of its own, run as `npm start` runs it. */
export async function spawnServer(
  environment: Record<string, string>,
  { command = manifest.scripts.start.split(" ").slice(1), stdout = "pipe" }: Launch = {},
) {
  const PORT = await freePort();
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, command, {
    stdio: ["ignore", stdout, "pipe"],
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT,
      PUBLIC_URL: url,
      DATABASE_POOL_SIZE: "5",
      MAIL_FROM: "Fantamates <team@fantamates.test>",
      // Lets each client claim a network of its own, and so rate limits of its own.
      TRUSTED_PROXIES: "1",
      ...environment,
    },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (text) => (output += text));
  let hasExited = false;
  const exited = once(child, "close").then(([code]) => ((hasExited = true), code));

  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (hasExited) throw new Error(`The server ended with code ${child.exitCode}.\n${output}`);
    await pause(50);
  }
  const kill = (signal?: NodeJS.Signals) => (child.kill(signal), exited);
  return { url, pid: child.pid!, kill, exited, output: () => output };
}
