import { connectionTo } from "@fantamates/server/db/pool";
import pg from "pg";

import { LaunchError } from "./options";

const NO_SUCH_DATABASE = "3D000";

async function run(url: URL, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(connectionTo(url.href));
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

async function createIfMissing(url: URL, reset: boolean): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  const maintenanceUrl = Object.assign(new URL(url), { pathname: "postgres" });
  if (reset) await run(maintenanceUrl, `drop database if exists ${name} with (force)`);
  try {
    await run(url, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await run(maintenanceUrl, `create database ${name} template template0 encoding 'UTF8'`);
  }
}

export async function prepareDatabase(url: URL, reset: boolean): Promise<void> {
  try {
    await createIfMissing(url, reset);
  } catch (error) {
    const isUnreachable = error instanceof Error && "code" in error && !("severity" in error);
    throw new LaunchError(
      isUnreachable
        ? `No PostgreSQL server answers at ${url.host}: start one, or set DATABASE_URL to yours.`
        : `PostgreSQL refused (${error instanceof Error ? error.message : String(error)}): set ` +
            "DATABASE_URL to postgres://user:password@host, with a user who may create databases.",
    );
  }
}

export async function hasAccounts(url: URL): Promise<boolean> {
  return (await run(url, "select from users limit 1")).rowCount === 1;
}
