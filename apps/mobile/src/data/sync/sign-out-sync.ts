import { useEffect } from "react";

import { onConnectivityChange } from "../../device/connectivity";
import { sendOwedSignOuts } from "../../state/owed-sign-outs";
import { useOptionalAccount, useRuntime } from "../../state/runtime";

const RETRY_MS = 20_000;

/** Tells the server of each sign-out made on this device, as soon as it can be reached. */
export function useSignOutSync(): void {
  const { api } = useRuntime().guest;
  const accountId = useOptionalAccount()?.id;

  useEffect(() => {
    let hasFailed = false;
    function send(): void {
      hasFailed = false;
      sendOwedSignOuts(api).catch(() => (hasFailed = true));
    }

    send();
    const stopWatching = onConnectivityChange(send);
    const retrying = setInterval(() => hasFailed && send(), RETRY_MS);
    return () => {
      stopWatching();
      clearInterval(retrying);
    };
  }, [accountId, api]);
}
