import type { ClientOptions } from "@fantamates/client";
import { createStore } from "zustand";

import { createQueryClient } from "../data/query-client";
import { shownLanguage } from "../i18n/language-packs";
import type { Services } from "../ports/services";
import type { Runtime } from "./runtime";
import { openSession } from "./session-store";

// Smaller differences are the network's delay, and not worth a write to storage.
const CLOCK_TOLERANCE_MS = 1000;

export async function startRuntime(
  services: Services,
  device: Runtime["device"],
): Promise<Runtime> {
  const queryClient = createQueryClient();

  const everyClient = {
    language: () => shownLanguage(device.getState().language),
    onClockOffset(clockOffsetMs) {
      const drift = Math.abs(clockOffsetMs - device.getState().clockOffsetMs);
      if (drift > CLOCK_TOLERANCE_MS) device.setState({ clockOffsetMs });
    },
  } satisfies Partial<ClientOptions>;

  const session = await openSession({
    queryClient,
    connect: (options) => services.backend.connect({ ...everyClient, ...options }),
    clearCachedFiles: services.clearCachedFiles,
    report: (error) => services.crashReporter?.recordError(error),
  });
  const guest = services.backend.connect(everyClient);

  const newRelease: Runtime["newRelease"] = createStore(() => ({}));
  services.releases?.watch((switchToIt) => newRelease.setState({ switchToIt }));

  return { services, queryClient, device, session, guest, newRelease };
}
