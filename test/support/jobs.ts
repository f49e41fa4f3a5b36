import { sql } from "kysely";
import { expect } from "vitest";

import type { TestServer } from "./server";

/** Waits until nothing is queued, so that a test can say what was not sent. */
export async function jobsDone({ db }: Pick<TestServer, "db">) {
  const waiting = async () =>
    (await sql`select task_identifier from graphile_worker.jobs`.execute(db)).rows;
  await expect.poll(waiting).toEqual([]);
}
