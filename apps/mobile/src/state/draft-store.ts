import { createStore, type StoreApi } from "zustand";

import type { AccountStorage } from "../device/account-storage";

export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  /** Undefined removes the draft. */
  put: (key: string, draft: unknown) => void;
  keepTeams: (teamIds: string[]) => void;
}

const PREFIX = "draft/";

export function draftKey(teamId: string, name: string): string {
  return `${PREFIX}${teamId}/${name}`;
}

/** Fair sides are kept as a draft, but are finished on the device and never sent. */
export function hasUnsentDraft({ store }: Drafts): boolean {
  return Object.entries(store.getState()).some(
    ([key, draft]) => draft !== undefined && !key.includes("/sides:"),
  );
}

/** Each draft is stored by itself, so that one browser tab never writes over another's. */
export async function openDrafts(
  storage: AccountStorage,
  report: (error: Error) => void,
): Promise<Drafts> {
  const stored = await storage.entriesUnder(PREFIX);
  const store = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(stored.map(([key, text]) => [key, JSON.parse(text)])),
  );

  function put(key: string, draft: unknown): void {
    store.setState({ [key]: draft });
    const written =
      draft === undefined ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(draft));
    written.catch(report);
  }

  function keepTeams(teamIds: string[]): void {
    for (const [key, draft] of Object.entries(store.getState())) {
      const isKept = teamIds.some((teamId) => key.startsWith(draftKey(teamId, "")));
      if (!isKept && draft !== undefined) put(key, undefined);
    }
  }

  return { store, put, keepTeams };
}
