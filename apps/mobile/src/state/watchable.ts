import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

/** A changing value that can be handed down a screen. Only the parts that watch it render again. */
export interface Watchable<Value> {
  get: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

export function useWatched<Value>({ get, subscribe }: Watchable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Renders again only when the part changes. A list or an object is compared by what it holds. */
export function useWatchedPart<Value, Part>(
  { get, subscribe }: Watchable<Value>,
  partOf: (value: Value) => Part,
): Part {
  const steadyPartOf = useShallow(partOf);
  return useSyncExternalStore(subscribe, () => steadyPartOf(get()));
}
