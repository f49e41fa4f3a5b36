import { takeTurns, type Lock } from "./turns";

/**
 * Tabs share their storage, so they share the lock. A write reaches the other tabs a moment
 * after a released lock would, so `lingerMs` holds on to it where a stale read does harm.
 */
export function createStorageLock(name: string, lingerMs = 0): Lock {
  // Browsers have no such locks without HTTPS.
  if (!isSecureContext) return takeTurns();
  return (task) =>
    new Promise((resolve, reject) => {
      async function hold(): Promise<void> {
        await task().then(resolve, reject);
        if (lingerMs > 0) await new Promise((done) => setTimeout(done, lingerMs));
      }
      navigator.locks.request(name, hold).catch(reject);
    });
}
