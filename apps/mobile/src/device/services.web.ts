import { backendAt } from "../ports/backend";
import type { Services } from "../ports/services";
import { releasesThrough } from "./service-worker";

export function deviceServices(): Services {
  return {
    backend: backendAt(process.env.EXPO_PUBLIC_API_URL || location.origin),
    // Browsers offer service workers on HTTPS only.
    releases: "serviceWorker" in navigator ? releasesThrough(navigator.serviceWorker) : undefined,
  };
}
