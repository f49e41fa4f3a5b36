import type { Client } from "@fantamates/client";
import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";

import type { Services } from "../ports/services";
import type { Account } from "./account";
import type { DeviceState } from "./device-state";
import type { SessionStore } from "./session-store";

/** Everything that lives as long as the app does. The root builds one and hands it down. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  device: StoreApi<DeviceState>;
  session: SessionStore;
  /** For calls made with nobody signed in. */
  guest: Client;
  newRelease: StoreApi<{ switchToIt?: () => void }>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("This component must be rendered under Root.");
  return runtime;
}

export function useOptionalAccount(): Account | null {
  return useStore(useRuntime().session, (session) => session.account);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error("This component must be rendered under a guard.");
  return account;
}
