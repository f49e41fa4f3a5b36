import type * as Crashlytics from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "../ports/crash-reporter";

/** An error's message may quote a name or an address, so only its kind and its stack are sent. */
function withoutMessage({ name, message, stack }: Error): Error {
  return Object.assign(new Error(name), { name, stack: stack?.replace(message, "") });
}

/** Starts Crashlytics. A build without Firebase's files, and Expo Go, have none and run on. */
export function startCrashlytics(): CrashReporter | undefined {
  try {
    // Importing it throws where its native module is missing.
    const firebase: typeof Crashlytics = require("@react-native-firebase/crashlytics");
    const crashlytics = firebase.getCrashlytics();

    // Crashlytics has just made itself the handler of uncaught errors.
    const reportCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
      reportCrash(error instanceof Error ? withoutMessage(error) : new Error("Thrown"), isFatal),
    );
    return { recordError: (error) => firebase.recordError(crashlytics, withoutMessage(error)) };
  } catch {
    return undefined;
  }
}
