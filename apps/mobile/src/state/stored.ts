import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

/** A store that starts from what `storage` holds under `name`, and writes every change there. */
export async function openStored<State>(
  storage: StateStorage,
  name: string,
  initial: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
