import "./i18n/plural-rules";
import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from "react";

import { LanguageProvider } from "./i18n/LanguageProvider";
import type { Services } from "./ports/services";
import { loadEverydayScreensSoon, loadFirstScreen } from "./shell/screen-files";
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

export function Root({ routes, services, location }: RootProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  const show = useEffectEvent(async (started: Runtime) => {
    await loadFirstScreen(started, routes);
    setRuntime(started);
    loadEverydayScreensSoon(routes);
  });
  useEffect(() => void startRuntime(services).then((started) => show(started)), [services]);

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
