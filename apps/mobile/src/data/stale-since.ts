import { isTemporary } from "@fantamates/client";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useRoute } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

/** When the oldest data on this screen was fetched, if it shows any that could not be renewed. */
export function useStaleSince(): number | undefined {
  const cache = useQueryClient().getQueryCache();
  const { key } = useRoute();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );

  return useSyncExternalStore(subscribe, () => {
    const fetchTimes = cache
      .getAll()
      .filter(({ state }) => state.data !== undefined && state.error && isTemporary(state.error))
      .filter(({ observers }) => observers.some(({ options }) => options.meta?.screen === key))
      .map(({ state }) => state.dataUpdatedAt);
    return fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
  });
}
