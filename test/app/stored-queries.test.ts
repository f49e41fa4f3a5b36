import { keepQueriesStored } from "@fantamates/mobile/src/data/stored-queries";
import type { AccountStorage } from "@fantamates/mobile/src/device/account-storage";
import { QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";

const keyOf = (name: string, accountId = "anna") => [{ accountId, name }];
const written = () => new Promise((resolve) => setImmediate(resolve));

async function startOn(disk: Map<string, string>) {
  const storage: AccountStorage = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    entriesUnder: async (prefix) => [...disk].filter(([key]) => key.startsWith(prefix)),
    wipe: async () => disk.clear(),
  };
  const queryClient = new QueryClient();
  const report = (error: Error) => expect.unreachable(error.message);
  await keepQueriesStored({ queryClient, accountId: "anna", storage, report });
  return queryClient;
}

test("an account's own replies outlive a restart, with their age", async () => {
  const disk = new Map<string, string>();
  const before = await startOn(disk);
  before.setQueryData(keyOf("roster"), ["Gigi"], { updatedAt: 1234 });
  before.setQueryData(keyOf("roster", "luca"), ["Tom"]);
  await written();

  const restored = (await startOn(disk)).getQueryCache().getAll();
  expect(restored.map(({ state }) => state)).toMatchObject([
    { data: ["Gigi"], dataUpdatedAt: 1234, isInvalidated: true },
  ]);
});

test("a reply removed while it was being stored stays gone", async () => {
  const disk = new Map<string, string>();
  const client = await startOn(disk);
  client.setQueryData(keyOf("medical"), "private");
  client.removeQueries();
  await written();
  expect([...disk]).toEqual([]);
});

test("the oldest replies make way, and one too large is not stored at all", async () => {
  const disk = new Map<string, string>();
  const client = await startOn(disk);
  const sizes = { first: 600_000, second: 600_000, third: 600_000, huge: 2_000_000 };
  for (const [age, [name, size]] of Object.entries(sizes).entries()) {
    client.setQueryData(keyOf(name), "x".repeat(size), { updatedAt: age + 1 });
    await written();
  }
  const restored = (await startOn(disk)).getQueryCache().getAll();
  expect(restored.map(({ queryKey }) => queryKey)).toEqual([keyOf("second"), keyOf("third")]);
});
