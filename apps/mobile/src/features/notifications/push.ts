import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { refreshTeam } from "../../data/query-keys";
import { newId } from "../../device/ids";
import type { PushGateway } from "../../ports/push-gateway";
import type { Account } from "../../state/account";
import { useAccount, useRuntime } from "../../state/runtime";
import { useReminderPermission } from "./phone-settings";

const TOKEN_KEY = "push-token";

async function registerDevice(gateway: PushGateway, { storage, client }: Account): Promise<true> {
  const token = (await storage.getItem(TOKEN_KEY)) ?? newId();
  await storage.setItem(TOKEN_KEY, token);
  await gateway.register(token);
  await client.api.registerPushToken({ body: { token } });
  return true;
}

/** Does nothing unless the root was handed a gateway and the phone allows notifications. */
export function usePush(): void {
  const { services, queryClient } = useRuntime();
  const account = useAccount();
  const { permission } = useReminderPermission();
  const gateway =
    !services.reminders || permission === "granted" ? services.pushGateway : undefined;

  // As a query, a registration that failed for lack of signal is made again on reconnecting.
  useQuery({
    queryKey: [{ device: "pushRegistration", of: account.id }],
    queryFn: gateway ? () => registerDevice(gateway, account) : skipToken,
    gcTime: 0,
  });

  useEffect(
    () => gateway?.onNotification(({ teamId }) => void refreshTeam(queryClient, teamId)),
    [gateway, queryClient],
  );
}
