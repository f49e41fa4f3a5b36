import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { expect, onTestFinished } from "vitest";

/** The built server as a process of its own, killed when the test ends. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ["apps/server/dist/main.js"], {
    cwd: join(import.meta.dirname, "../.."),
    env: { ...process.env, ...environment },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => (output += chunk));
  const exited = once(child, "close").then(([code]) => code);
  const kill = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  onTestFinished(() => kill("SIGKILL"));

  async function address() {
    await expect.poll(() => output, { timeout: 60_000 }).toContain('"listening"');
    return `http://127.0.0.1:${/"port":(\d+)/.exec(output)![1]}`;
  }
  return { address, kill, exited, output: () => output };
}
