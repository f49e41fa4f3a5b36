import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { waitBriefly } from "./patience";

/** For pulling a list down to refresh it. */
export function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => waitBriefly(queryClient.invalidateQueries()), [queryClient]);
}
