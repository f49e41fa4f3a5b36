export interface CrashReporter {
  /** Reports an error that the app survived. It never throws. */
  recordError: (error: Error) => void;
}
