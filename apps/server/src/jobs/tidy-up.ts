import { sql } from "kysely";

import type { Job } from "./job";

export const tidyUpJob: Job = {
  name: "tidy_up",
  schedule: "35 * * * *",
  async run({ db }) {
    await db.deleteFrom("rate_limits").where("expire", "<", String(Date.now())).execute();
    // The queue keeps a job that has used up its tries, and with it a mail's address and text.
    await sql`select 1 from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`.execute(
      db,
    );
  },
};
