import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

/** A reason not to start, which is shown as it is, with no stack. */
export class LaunchError extends Error {}

export interface LaunchOptions {
  lan: boolean;
  reset: boolean;
  databaseUrl: URL;
  ports: { app: number; api: number; tools: number };
  publicUrl: string;
}

const DEFAULT_PORT = 8081;
const DEFAULT_DATABASE = "fantamates_dev";

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal);
  if (!found) throw new LaunchError("This machine is on no network: join one, or leave out --lan.");
  return found.address;
}

export function readOptions(): LaunchOptions {
  const flag = { type: "boolean", default: false } as const;
  const { lan, reset } = parseArgs({ options: { lan: flag, reset: flag } }).values;

  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1) throw new LaunchError("PORT must be a port number.");

  const databaseUrl = URL.parse(process.env.DATABASE_URL || "postgres://localhost");
  if (!databaseUrl) throw new LaunchError("DATABASE_URL must be a postgres:// address.");
  if (databaseUrl.pathname.length <= 1) databaseUrl.pathname = DEFAULT_DATABASE;

  return {
    lan,
    reset,
    databaseUrl,
    ports: { app: port, api: port + 1, tools: port + 2 },
    publicUrl: `http://${lan ? lanAddress() : "localhost"}:${port}`,
  };
}
