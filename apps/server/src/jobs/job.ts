import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import type { Database } from "../db/tables";
import type { Services } from "../services";

/** With the queue's growing pauses, the last try comes about a day after the first. */
const MOST_ATTEMPTS = 14;

/** Work for any process to pick up. It may run more than once, so it must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A cron pattern in UTC, for a job that runs by the clock. */
  schedule?: string;
  run(services: Services, payload: Payload): Promise<void>;
}

/** Pass the transaction of the change that calls for the job: both happen, or neither. */
export async function queueJob<Payload extends object>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  tag?: string,
): Promise<void> {
  const key = tag ? `${tag}:${randomUUID()}` : null;
  await sql`select 1 from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${MOST_ATTEMPTS}, job_key => ${key})`.execute(
    db,
  );
}

export async function dropJobsTagged(db: Database, tag: string): Promise<void> {
  await sql`select graphile_worker.remove_job(key) from graphile_worker.jobs
    where starts_with(key, ${`${tag}:`})`.execute(db);
}
