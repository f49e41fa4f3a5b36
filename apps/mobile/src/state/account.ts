import type { Client } from "@fantamates/client";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import { refreshTeam } from "../data/query-keys";
import { keepQueriesStored } from "../data/stored-queries";
import { openAccountStorage, type AccountStorage } from "../device/account-storage";
import type { Backend } from "../ports/backend";
import type { Services } from "../ports/services";
import { tokensOf } from "./credentials";
import { openDrafts, type Drafts } from "./draft-store";
import { openOutbox, type Outbox } from "./outbox/outbox";
import { oweSignOut } from "./owed-sign-outs";
import { openStored } from "./stored";

export interface ViewedSeason {
  id: string;
  label: string;
}

/** What the device holds for the person who is signed in. */
export interface Account {
  id: string;
  client: Client;
  storage: AccountStorage;
  chosenTeam: StoreApi<{ teamId: string | null }>;
  /** By team. It is not stored, so that the app always opens on the current season. */
  viewedSeasons: StoreApi<Record<string, ViewedSeason | null>>;
  drafts: Drafts;
  outbox: Outbox;
  /** Removes what the server sent, as a lost phone must. Drafts and the outbox await its return. */
  close: () => void;
  /** Removes its tokens and all that is stored of it. The server is told when there is signal. */
  wipe: () => Promise<void>;
}

export interface AccountTools extends Pick<Services, "clearCachedFiles"> {
  queryClient: QueryClient;
  connect: Backend["connect"];
  report: (error: Error) => void;
}

export async function openAccount(
  id: string,
  { queryClient, connect, report, clearCachedFiles }: AccountTools,
  onSessionEnded: () => void,
): Promise<Account> {
  const storage = openAccountStorage(id);
  const tokens = tokensOf(id);
  const client = connect({ tokens, onSessionEnded });
  const [chosenTeam, drafts, outbox, stopStoring] = await Promise.all([
    openStored<{ teamId: string | null }>(storage, "team", { teamId: null }),
    openDrafts(storage, report),
    openOutbox({ storage, api: client.api, refresh: (team) => refreshTeam(queryClient, team) }),
    keepQueriesStored({ queryClient, accountId: id, storage, report }),
  ]);

  return {
    id,
    client,
    storage,
    chosenTeam,
    viewedSeasons: createStore(() => ({})),
    drafts,
    outbox,
    close() {
      queryClient.removeQueries({ queryKey: [{ accountId: id }] });
      stopStoring();
      clearCachedFiles?.().catch(report);
    },
    async wipe() {
      await storage.wipe();
      const held = await tokens.read();
      if (held) await oweSignOut(held).catch(report);
      await tokens.write(null);
    },
  };
}
