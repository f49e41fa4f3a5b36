import { useEffect, useEffectEvent } from "react";

/** Makes a browser's Back do `close` instead while there is one, as Android's Back does. */
export function useBrowserBack(close: (() => void) | undefined): void {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (!close || event.navigationType !== "traverse" || !event.userInitiated) return;
    event.preventDefault();
    // Or the form beneath would ask whether to leave.
    event.stopImmediatePropagation();
    close();
  });

  useEffect(() => {
    const listener = (event: NavigateEvent): void => onNavigate(event);
    globalThis.navigation?.addEventListener("navigate", listener);
    return () => globalThis.navigation?.removeEventListener("navigate", listener);
  }, []);
}
