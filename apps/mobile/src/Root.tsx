import "./i18n/plural-rules";
import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ComponentProps, type ReactNode } from "react";

import { LanguageProvider } from "./i18n/LanguageProvider";
import type { Services } from "./ports/services";
import { loadEverydayScreensSoon, loadFirstScreen } from "./shell/screen-files";
import { openDeviceState } from "./state/device-state";
import { RuntimeContext, type Runtime } from "./state/runtime";
import { startRuntime } from "./state/start-runtime";

// The root layout hides it, once there is something to show.
void preventAutoHideAsync();

interface RootProps {
  routes: ComponentProps<typeof ExpoRoot>["context"];
  services: Services;
  /** The address to open on, in place of the one that launched the app. */
  location?: string;
}

async function start(services: Services, routes: RootProps["routes"]): Promise<Runtime> {
  const device = await openDeviceState();
  // The files are asked for first, so that they arrive while the runtime starts.
  const firstScreen = loadFirstScreen(device.getState().language, routes);
  const runtime = await startRuntime(services, device);
  await firstScreen;
  loadEverydayScreensSoon(routes);
  return runtime;
}

export function Root({ routes, services, location }: RootProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => void start(services, routes).then(setRuntime), [routes, services]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LanguageProvider>
          <ExpoRoot context={routes} location={location} />
        </LanguageProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
