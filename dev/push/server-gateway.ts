import type { PushGateway } from "@fantamates/server/features/notifications/push-gateway";

export function relayedPushGateway(toolsUrl: string): PushGateway {
  return {
    async send(token, message) {
      await fetch(`${toolsUrl}/dev/push/${encodeURIComponent(token)}/messages`, {
        method: "POST",
        body: JSON.stringify(message),
      });
    },
  };
}
