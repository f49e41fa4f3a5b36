import { useCallback, type Dispatch, type SetStateAction } from "react";
import { useStore } from "zustand";

import { useMembership } from "../data/membership";
import { draftKey } from "./draft-store";
import { useAccount } from "./runtime";

/** Like `useState`, but kept on the device for this account and team. Undefined is no draft. */
export function useDraft<Draft extends object>(
  name: string,
): [Draft | undefined, Dispatch<SetStateAction<Draft | undefined>>] {
  const { store, put } = useAccount().drafts;
  const key = draftKey(useMembership().team.id, name);
  const read = useCallback(
    (drafts: Record<string, unknown>) => drafts[key] as Draft | undefined,
    [key],
  );
  const setDraft = useCallback(
    (next: SetStateAction<Draft | undefined>) =>
      put(key, typeof next === "function" ? next(read(store.getState())) : next),
    [key, put, read, store],
  );
  return [useStore(store, read), setDraft];
}
