import { isTemporary } from "@fantamates/client";
import { ApiError } from "@fantamates/domain/contract/api-error";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

const RETRY_DELAY_MS = 400;

export function createQueryClient(): QueryClient {
  function recheckStanding(error: Error): void {
    if (error instanceof ApiError && ["forbidden", "team_not_found"].includes(error.code)) {
      void queryClient.invalidateQueries({ queryKey: [{ name: "getMe" }] });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: recheckStanding }),
    mutationCache: new MutationCache({ onError: recheckStanding }),
    defaultOptions: {
      // A call without signal fails, and says so, instead of waiting unseen for the network.
      mutations: { networkMode: "always", gcTime: 0 },
      queries: {
        networkMode: "always",
        // What is kept is limited by size instead: see stored-queries.ts.
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && isTemporary(error),
        retryDelay: RETRY_DELAY_MS,
        refetchOnWindowFocus: false,
      },
    },
  });
  return queryClient;
}
