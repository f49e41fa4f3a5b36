import type { Releases } from "../ports/releases";

// Storing the whole app must not compete with loading the first screen.
const REGISTER_AFTER_MS = 1500;

/** Installs the worker that opens the web app offline. A new one waits until it is asked for. */
export function releasesThrough(workers: ServiceWorkerContainer): Releases {
  async function register(onReady: Parameters<Releases["watch"]>[0]): Promise<void> {
    const registration = await workers.register("/service-worker.js");

    function switchToIt(): void {
      // Nothing waits once another tab has switched.
      if (!registration.waiting) return location.reload();
      workers.addEventListener("controllerchange", () => location.reload());
      registration.waiting.postMessage({ type: "SKIP_WAITING" });
    }

    function offerIfWaiting(): void {
      if (registration.waiting && workers.controller) onReady(switchToIt);
    }

    const followInstall = (): void =>
      registration.installing?.addEventListener("statechange", offerIfWaiting);
    offerIfWaiting();
    followInstall();
    registration.addEventListener("updatefound", followInstall);
    // An installed app can stay open for weeks, and browsers only look for updates on a page load.
    document.addEventListener("visibilitychange", () => {
      if (!document.hidden) registration.update().catch(tryAgainNextTime);
    });
  }

  return {
    watch(onReady) {
      setTimeout(() => register(onReady).catch(tryAgainNextTime), REGISTER_AFTER_MS);
    },
  };
}

/** Without signal the worker cannot be fetched, and the app runs as it is until it can. */
function tryAgainNextTime(): void {}
