import { parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { Pool } from "pg";

import { accountJobs } from "../features/accounts/jobs";
import { notificationJobs } from "../features/notifications/jobs";
import { sendMailJob } from "../mail/queue-mail";
import type { Services } from "../services";
import type { Job } from "./job";
import { tidyUpJob } from "./tidy-up";
import { workerLogger } from "./worker-log";

const jobs: Job<unknown>[] = [sendMailJob, tidyUpJob, ...accountJobs, ...notificationJobs];

function asTask(job: Job<unknown>, services: Services): Task {
  return async (payload) => {
    try {
      await job.run(services, payload);
    } catch (err) {
      services.log.error({ err, job: job.name }, "job failed");
      // The queue logs and stores the message of what is thrown, and an SMTP error's names the recipient.
      throw new Error(`${job.name} failed`, { cause: err });
    }
  };
}

export function startWorker(pool: Pool, services: Services): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: workerLogger(services.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(job, services)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } } : [],
      ),
    ),
  });
}
