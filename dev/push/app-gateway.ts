import type { PushGateway, PushNotification } from "@fantamates/mobile/src/ports/push-gateway";

const POLL_MS = 2000;

export function localPushGateway(serverUrl: string): PushGateway {
  let registration: string | undefined;

  async function collect(): Promise<PushNotification[]> {
    if (!registration) return [];
    return (await fetch(`${registration}/messages`, { method: "DELETE" })).json();
  }

  return {
    async register(token) {
      registration = `${serverUrl}/dev/push/${encodeURIComponent(token)}`;
      await fetch(registration, { method: "PUT" });
    },
    onNotification(handler) {
      const polling = setInterval(async () => {
        for (const notification of await collect().catch(() => [])) handler(notification);
      }, POLL_MS);
      return () => clearInterval(polling);
    },
  };
}
