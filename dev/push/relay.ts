import type { PushMessage } from "@fantamates/server/features/notifications/push-gateway";
import { Hono } from "hono";

const MOST_WAITING = 20;

/**
 * Stands where a push vendor would. `GET /` lists the registered tokens, and posting a message
 * to `/:token/messages` raises it on that device.
 */
export function createPushRelay(): Hono {
  const waiting = new Map<string, PushMessage[]>();

  return new Hono()
    .get("/", (http) => http.json({ tokens: [...waiting.keys()] }))
    .put("/:token", (http) => {
      waiting.set(http.req.param("token"), []);
      return http.body(null, 204);
    })
    .post("/:token/messages", async (http) => {
      const message = await http.req.json<PushMessage>();
      const token = http.req.param("token");
      const earlier = waiting.get(token);
      if (earlier) waiting.set(token, [...earlier, message].slice(-MOST_WAITING));
      return http.body(null, 202);
    })
    .delete("/:token/messages", (http) =>
      http.json(waiting.get(http.req.param("token"))?.splice(0) ?? []),
    );
}
