import { UiProvider, useColors, type UiLabels } from "@fantamates/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useDeferredValue, useEffect, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useSignOutSync } from "../../data/sync/sign-out-sync";
import { useLoadedLanguage } from "../../i18n/language";
import { useOptionalAccount } from "../../state/runtime";
import { AccountChores } from "../AccountChores";
import { BackBeforeExit } from "../BackBeforeExit";
import { CrashBoundary, withCrashBoundary } from "../CrashBoundary";

function Screens(): ReactNode {
  const account = useOptionalAccount();
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page, card: page } }),
    [page],
  );
  const hasPainted = useDeferredValue(true, false);
  useEffect(() => hideSplashScreen(), []);
  useSignOutSync();

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={withCrashBoundary} />
      {Platform.OS === "android" && <BackBeforeExit />}
      {account && hasPainted && <AccountChores key={account.id} />}
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  const { t } = useTranslation();
  const { dateLocale } = useLoadedLanguage();
  const labels = useMemo(
    (): UiLabels => ({
      ...t("common.controls", { returnObjects: true }),
      cancel: t("common.cancel"),
      increase: (name) => t("common.increase", { name }),
      decrease: (name) => t("common.decrease", { name }),
    }),
    [t],
  );
  return (
    <UiProvider locale={dateLocale.code} labels={labels}>
      {/* What no boundary catches would reach Crashlytics with its message. */}
      <CrashBoundary>
        <Screens />
      </CrashBoundary>
    </UiProvider>
  );
}
