import { TamaguiProvider } from "@tamagui/core";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";

import { OverlayHost } from "./overlays/OverlayHost";
import { OverlayProvider } from "./overlays/OverlayProvider";
import { config } from "./theme/config";
import { montserrat } from "./theme/montserrat";
import { UiContext, type UiLabels } from "./theme/ui-context";

const { useReady: useFontsReady } = montserrat;

interface UiProviderProps {
  locale: string;
  labels: UiLabels;
  children: ReactNode;
}

export function UiProvider({ locale, labels, children }: UiProviderProps): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const ui = useMemo(() => ({ scheme, locale, labels }) as const, [scheme, locale, labels]);
  if (!useFontsReady()) return null;

  return (
    <TamaguiProvider config={config} defaultTheme={scheme}>
      <UiContext value={ui}>
        <StatusBar style="auto" />
        <OverlayProvider>
          {children}
          <OverlayHost />
        </OverlayProvider>
      </UiContext>
    </TamaguiProvider>
  );
}
