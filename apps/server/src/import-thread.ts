// The entry point of a thread that reads one imported file and ends.
import { parentPort, workerData } from "node:worker_threads";

import { ApiError } from "@fantamates/domain/contract/api-error";

import type { ReadingOutcome, ReadingRequest } from "./features/imports/file-reader";
import { readFixturesFile, readRosterFile } from "./features/imports/readings";

async function outcomeOf(request: ReadingRequest): Promise<ReadingOutcome<object>> {
  try {
    return {
      reading: await (request.kind === "roster"
        ? readRosterFile(...request.input)
        : readFixturesFile(...request.input)),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: error.code, details: error.details };
  }
}

parentPort?.postMessage(await outcomeOf(workerData as ReadingRequest));
