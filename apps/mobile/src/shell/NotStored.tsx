import { ErrorState, type Action } from "@fantamates/ui";
import { useRoute } from "expo-router";
import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createStore, useStore } from "zustand";

/** How many of these each screen shows. */
const shownCounts = createStore<Record<string, number>>(() => ({}));

function count(screen: string, change: number): void {
  shownCounts.setState((counts) => ({ [screen]: (counts[screen] ?? 0) + change }));
}

export function useShowsNotStored(): boolean {
  const { key } = useRoute();
  return useStore(shownCounts, (counts) => !!counts[key]);
}

/** Stands for data that the device does not hold and cannot fetch. */
export function NotStored({ retry }: { retry: Action }): ReactNode {
  const { t } = useTranslation();
  const { key } = useRoute();
  useLayoutEffect(() => {
    count(key, 1);
    return () => count(key, -1);
  }, [key]);
  return (
    <ErrorState
      offline
      title={t("offline.title")}
      message={t("offline.notStored")}
      action={retry}
    />
  );
}
