import { destination, type Logger, pino } from "pino";

/** Database and SMTP errors quote the row or address at fault, so messages stay out of the log. */
function withoutUserData(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    constraint: "constraint" in error ? error.constraint : undefined,
    frames: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
  };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: withoutUserData } }, destination({ sync: false }));
}
