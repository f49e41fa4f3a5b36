/**
 * Makes a browser ask before it reloads, closes or goes back, none of which the router can stop.
 * Returns the function that lifts this.
 */
export function guardBrowserExits(isFree: () => boolean, ask: () => Promise<boolean>): () => void {
  const guard = new AbortController();
  const { signal } = guard;

  function askBeforeGoingBack(event: NavigateEvent): void {
    const { navigationType, cancelable, destination } = event;
    if (navigationType !== "traverse" || !cancelable || isFree()) return;
    const { key } = destination;
    event.preventDefault();
    void ask().then((agrees) => agrees && navigation.traverseTo(key));
  }

  addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
  // Browsers from before 2026 may lack the Navigation API, and with it any way to stop Back.
  globalThis.navigation?.addEventListener("navigate", askBeforeGoingBack, { signal });
  return () => guard.abort();
}
