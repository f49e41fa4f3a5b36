import { sql } from "kysely";

import type { Services } from "../services";

const LOOK_EVERY_MS = 30_000;
// The slowest job is a mail, which gives up after half a minute of silence.
const ABANDONED_AFTER = "3 minutes";

/** Runners are unlocked whole, so one that has taken any job lately is left alone. */
async function freeAbandonedJobs({ db, log }: Services): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_by is not null
    group by locked_by having max(locked_at) < now() - ${ABANDONED_AFTER}::interval))`
    .execute(db)
    .catch((err: unknown) => log.warn({ err }, "abandoned jobs could not be freed"));
}

/** By itself, the queue leaves a killed process its jobs for four hours. Returns what stops this. */
export async function keepFreeingAbandonedJobs(services: Services): Promise<() => void> {
  await freeAbandonedJobs(services);
  const looking = setInterval(() => void freeAbandonedJobs(services), LOOK_EVERY_MS);
  return () => clearInterval(looking);
}
