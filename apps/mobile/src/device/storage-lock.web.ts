import { takeTurns, type Lock } from "./turns";

/** Tabs share their storage, so they share the lock. Browsers have no such lock without HTTPS. */
export function createStorageLock(name: string): Lock {
  return isSecureContext ? (task) => navigator.locks.request(name, task) : takeTurns();
}
