import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import type { Query, QueryClient } from "@tanstack/react-query";

import type { AccountStorage } from "../device/account-storage";
import { callKeyOf } from "./query-keys";

interface StoringTools {
  queryClient: QueryClient;
  accountId: string;
  storage: AccountStorage;
  report: (error: Error) => void;
}

const PREFIX = "query";
/** Raise this when a screen can no longer show a reply that an earlier release stored. */
const REPLY_FORMAT = "1";
// Safari holds 2.5 million characters in all, and drafts and the outbox must always find room.
const MOST_CHARACTERS = 1_500_000;

/** Restores an account's queries and stores each new reply. Returns the function that stops it. */
export async function keepQueriesStored(tools: StoringTools): Promise<() => void> {
  const { queryClient, accountId, storage, report } = tools;
  const cache = queryClient.getQueryCache();
  const sizes = new Map<string, number>();
  const keyOf = (query: Query): string => `${PREFIX}-${query.queryHash}`;

  function makeRoom(): void {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, -MOST_CHARACTERS);
    if (excess <= 0) return;
    const oldestFirst = cache
      .findAll({ type: "inactive" })
      .sort((one, other) => one.state.dataUpdatedAt - other.state.dataUpdatedAt);
    for (const query of oldestFirst) {
      if (excess <= 0) return;
      excess -= sizes.get(keyOf(query)) ?? 0;
      cache.remove(query);
    }
  }

  async function removeItem(key: string): Promise<void> {
    sizes.delete(key);
    await storage.removeItem(key);
  }

  async function setItem(key: string, text: string): Promise<void> {
    // Android cannot read back an entry much larger than this.
    if (text.length > MOST_CHARACTERS / 2) return removeItem(key);
    sizes.set(key, text.length);
    makeRoom();
    // It may have been removed since it was handed to the persister, and must then stay gone.
    if (!cache.get(key.slice(PREFIX.length + 1))) return removeItem(key);
    await storage.setItem(key, text);
  }

  async function entries(): Promise<[string, string][]> {
    const stored = await storage.entriesUnder(PREFIX);
    for (const [key, text] of stored) sizes.set(key, text.length);
    return stored;
  }

  const persister = experimental_createQueryPersister({
    storage: { getItem: storage.getItem, setItem, removeItem, entries },
    prefix: PREFIX,
    buster: REPLY_FORMAT,
    maxAge: Infinity,
  });
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries({ queryKey: [{ accountId }], refetchType: "none" });

  return cache.subscribe((event) => {
    if (callKeyOf(event.query).accountId !== accountId) return;
    if (event.type === "removed") removeItem(keyOf(event.query)).catch(report);
    if (event.type === "updated" && event.action.type === "success") {
      persister.persistQuery(event.query).catch(report);
    }
  });
}
