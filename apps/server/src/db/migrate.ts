import { runMigrations } from "graphile-worker";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import type { Pool } from "pg";
import type { Logger } from "pino";

import { workerLogger } from "../jobs/worker-log";
import { migrations } from "./migrations";

const STARTUP_LOCK = 0x66_61_6e_74;

export async function migrate(pool: Pool, log: Logger): Promise<void> {
  // Processes that start together take turns: the job queue's first migration has no lock of its own.
  const turn = await pool.connect();
  try {
    await turn.query("select pg_advisory_lock($1)", [STARTUP_LOCK]);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });

    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
  } finally {
    turn.release(true);
  }
}
