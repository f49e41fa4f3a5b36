import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === "error" || level === "warning") log.warn({ source: "jobs" }, message);
  });
}
