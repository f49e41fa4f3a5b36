import { useMemo, type Dispatch, type SetStateAction } from "react";

import { useMembership } from "../data/membership";
import { draftKey } from "./draft-store";
import { useAccount } from "./runtime";
import { useWatched, type Watchable } from "./watchable";

/** Kept on the device for this account and team. Undefined is no draft. */
export interface StoredDraft<Draft> extends Watchable<Draft | undefined> {
  set: Dispatch<SetStateAction<Draft | undefined>>;
}

/** For a screen too large to render again on every change. */
export function useStoredDraft<Draft extends object>(name: string): StoredDraft<Draft> {
  const { store, put } = useAccount().drafts;
  const key = draftKey(useMembership().team.id, name);
  return useMemo(() => {
    const get = () => store.getState()[key] as Draft | undefined;
    return {
      get,
      subscribe: store.subscribe,
      set: (next) => put(key, typeof next === "function" ? next(get()) : next),
    };
  }, [key, put, store]);
}

/** A stored draft, used like `useState`. */
export function useDraft<Draft extends object>(
  name: string,
): [Draft | undefined, StoredDraft<Draft>["set"]] {
  const draft = useStoredDraft<Draft>(name);
  return [useWatched(draft), draft.set];
}

/** The draft, or `start` while there is none. */
export function useDraftOr<Draft>(
  { get, subscribe }: StoredDraft<Draft>,
  start: Draft,
): Watchable<Draft> {
  return useMemo(() => ({ subscribe, get: () => get() ?? start }), [get, start, subscribe]);
}
