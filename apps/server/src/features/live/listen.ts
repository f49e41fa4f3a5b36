import pg from "pg";
import type { Logger } from "pino";

import { connectionTo } from "../../db/pool";

const RETRY_MS = 500;

interface Listening {
  databaseUrl: string;
  log: Logger;
  channels: Record<string, (payload: string) => void>;
  /** Whatever was sent while the connection was down is lost. */
  onReconnect: () => void;
}

/** Keeps a LISTEN connection open, and returns the function that closes it. */
export async function listen({
  databaseUrl,
  log,
  channels,
  onReconnect,
}: Listening): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    client = new pg.Client(connectionTo(databaseUrl));
    client.on("error", (err) => log.warn({ err }, "live updates lost their connection"));
    client.on("notification", ({ channel, payload }) => payload && channels[channel]?.(payload));
    await client.connect();
    for (const channel of Object.keys(channels)) await client.query(`listen ${channel}`);
    client.once("end", reconnectSoon);
  }

  function reconnectSoon(): void {
    if (!closed)
      retry = setTimeout(() => void connect().then(onReconnect, reconnectSoon), RETRY_MS);
  }

  await connect();
  return () => {
    closed = true;
    clearTimeout(retry);
    return client.end();
  };
}
