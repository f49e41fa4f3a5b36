import { backendAt } from "../ports/backend";
import type { Services } from "../ports/services";
import { clearCachedFiles } from "./cached-files";
import { startCrashlytics } from "./crashlytics";
import { createReminderScheduler } from "./reminders";

export function deviceServices(): Services {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to its server.");
  return {
    backend: backendAt(address),
    crashReporter: startCrashlytics(),
    reminders: createReminderScheduler(),
    clearCachedFiles,
  };
}
