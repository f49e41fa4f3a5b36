import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

import { parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { Pool } from "pg";

import { accountJobs } from "../features/accounts/jobs";
import { notificationJobs } from "../features/notifications/jobs";
import { sendMailJob } from "../mail/queue-mail";
import type { Services } from "../services";
import { keepFreeingAbandonedJobs } from "./abandoned-jobs";
import type { Job } from "./job";
import { tidyUpJob } from "./tidy-up";
import { workerLogger } from "./worker-log";

const RESTART_MS = 1000;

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

function startRunner(pool: Pool, services: Services): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, nothing awaits the record of how a job ended, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: workerLogger(services.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(job, services)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } } : [],
      ),
    ),
  });
}

/** A runner gives up when it cannot record how a job ended, so another then takes its place. */
export async function startWorker(
  pool: Pool,
  services: Services,
): Promise<{ stop: () => Promise<void> }> {
  const stopping = new AbortController();
  const stopAsked = once(stopping.signal, "abort").then(() => true);

  async function keepRunning(runner: Runner | undefined): Promise<void> {
    const mustStop = await Promise.race([runner?.promise ?? pause(RESTART_MS), stopAsked]);
    if (mustStop) return runner?.stop();
    services.log.warn("restarting the job runner");
    return keepRunning(await startRunner(pool, services).catch(() => undefined));
  }

  const stopFreeing = await keepFreeingAbandonedJobs(services);
  const running = keepRunning(await startRunner(pool, services));
  return {
    stop() {
      stopFreeing();
      stopping.abort();
      return running;
    },
  };
}
