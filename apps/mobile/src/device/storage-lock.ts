import { takeTurns, type Lock } from "./turns";

/** A phone runs one copy of the app, so its tasks need only wait for each other. */
export const createStorageLock: (name: string, lingerMs?: number) => Lock = takeTurns;
