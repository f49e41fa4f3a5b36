import type { Backend } from "./backend";
import type { CrashReporter } from "./crash-reporter";
import type { PushGateway } from "./push-gateway";
import type { Releases } from "./releases";
import type { ReminderScheduler } from "./reminder-scheduler";

/** What an entry point hands to the root. The app works without the optional ones. */
export interface Services {
  backend: Backend;
  pushGateway?: PushGateway;
  crashReporter?: CrashReporter;
  reminders?: ReminderScheduler;
  releases?: Releases;
  /** Removes the files that a phone keeps outside the account's storage. */
  clearCachedFiles?: () => Promise<void>;
}
