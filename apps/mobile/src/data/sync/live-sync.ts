import { useEffect } from "react";

import { isInForeground, onConnectivityChange } from "../../device/connectivity";
import { useAccount, useRuntime } from "../../state/runtime";
import { refreshTeam } from "../query-keys";
import { followChanges } from "./follow-changes";

// Signal at a pitch comes and goes without the phone ever reporting a change.
const RESEND_EVERY_MS = 5000;

/** While the app is on screen, keeps its data current and its outbox moving. */
export function useLiveSync(): void {
  const { queryClient, session, services } = useRuntime();
  const { client, outbox } = useAccount();

  useEffect(() => {
    let stopFollowing: (() => void) | undefined;
    const drain = (): void =>
      void outbox.drain().catch((error) => services.crashReporter?.recordError(error));

    function restart(): void {
      stopFollowing?.();
      drain();
      if (!isInForeground()) return;
      void session.getState().recheck();
      stopFollowing = followChanges(client, {
        onChange: (teamId) => void refreshTeam(queryClient, teamId),
        onGap() {
          drain();
          void queryClient.invalidateQueries();
        },
      });
    }

    restart();
    const stopWatching = onConnectivityChange(restart);
    const resending = setInterval(() => {
      if (outbox.store.getState().some(({ state }) => state !== "refused")) drain();
    }, RESEND_EVERY_MS);
    return () => {
      stopWatching();
      stopFollowing?.();
      clearInterval(resending);
    };
  }, [client, outbox, queryClient, services, session]);
}
