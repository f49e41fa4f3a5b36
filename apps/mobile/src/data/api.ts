import type { Api } from "@fantamates/domain/contract/calls";
import { useCallback } from "react";

import { useOptionalAccount, useRuntime } from "../state/runtime";

/** Calls in the name of whoever is signed in, if anyone is. */
export function useApi(): Api {
  const { guest } = useRuntime();
  return (useOptionalAccount()?.client ?? guest).api;
}

/** Turns one of the app's addresses into a link that can be sent to someone. */
export function usePublicUrl(): (path: string) => string {
  const { url } = useRuntime().services.backend;
  return useCallback((path) => url + path, [url]);
}

/** Turns a path on the server, such as an avatar's, into an address that can be loaded. */
export function useServerUrl(): (path: string | null | undefined) => string | undefined {
  const publicUrl = usePublicUrl();
  return useCallback((path) => (path ? publicUrl(path) : undefined), [publicUrl]);
}
