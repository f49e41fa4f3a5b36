import { once } from "node:events";
import { Worker } from "node:worker_threads";

import { ApiError, type ErrorDetails } from "@fantamates/domain/contract/api-error";
import type { ErrorCode } from "@fantamates/domain/contract/errors";
import { LIMITS } from "@fantamates/domain/rules/limits";
import pLimit from "p-limit";

import type { readFixturesFile, readRosterFile } from "./readings";

export interface FileReader {
  roster: typeof readRosterFile;
  fixtures: typeof readFixturesFile;
}

export type ReadingRequest =
  | { kind: "roster"; input: Parameters<FileReader["roster"]> }
  | { kind: "fixtures"; input: Parameters<FileReader["fixtures"]> };

export type ReadingOutcome<Reading> =
  | { reading: Reading }
  | { refusal: ErrorCode; details: ErrorDetails | undefined };

const THREADS = 2;

async function readInThread<Reading>(entry: URL, request: ReadingRequest): Promise<Reading> {
  const seconds = LIMITS.importSeconds;
  const signal = AbortSignal.timeout(seconds * 1000);
  const thread = new Worker(entry, { workerData: request });
  try {
    const [outcome] = (await once(thread, "message", { signal })) as [ReadingOutcome<Reading>];
    if ("refusal" in outcome) throw new ApiError(outcome.refusal, outcome.details);
    return outcome.reading;
  } catch (error) {
    throw signal.aborted ? new ApiError("import_too_slow", { seconds }) : error;
  } finally {
    await thread.terminate();
  }
}

/** Gives each file a thread, which holds up no other request and can be stopped in any loop. */
export function createFileReaders(entry: URL): (userId: string) => FileReader {
  const inTurn = pLimit(THREADS);
  const latestOf = new Map<string, Promise<unknown>>();

  // A person's files wait for each other, so that nobody can fill the queue for everyone else.
  function read<Reading>(userId: string, request: ReadingRequest): Promise<Reading> {
    const reading = Promise.allSettled([latestOf.get(userId)]).then(() =>
      inTurn(() => readInThread<Reading>(entry, request)),
    );
    latestOf.set(userId, reading);
    return reading.finally(() => {
      if (latestOf.get(userId) === reading) latestOf.delete(userId);
    });
  }

  return (userId) => ({
    roster: (...input) => read(userId, { kind: "roster", input }),
    fixtures: (...input) => read(userId, { kind: "fixtures", input }),
  });
}
