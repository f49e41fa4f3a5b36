import type { liveRoutes } from "@fantamates/domain/contract/live/routes";
import { streamSSE } from "hono/streaming";
import { sql } from "kysely";

import type { Handlers } from "../../http/handler";

export const liveHandlers: Handlers<typeof liveRoutes> = {
  async getHealth({ services }) {
    await sql`select 1`.execute(services.db);
    return { status: "ok" };
  },

  async streamChanges({ services, caller, http }) {
    // Without this, nginx holds events back until its buffer fills.
    http.header("X-Accel-Buffering", "no");
    return streamSSE(http, async (stream) => {
      const keepAlive = (): void => void stream.write(": alive\n\n");
      let unsubscribe: (() => void) | undefined;
      await new Promise<void>((end) => {
        unsubscribe = services.changes.subscribe(caller.sessionId, {
          userId: caller.userId,
          send: (change) => void stream.writeSSE({ data: JSON.stringify(change) }),
          keepAlive,
          end,
        });
        stream.onAbort(end);
        keepAlive();
      });
      unsubscribe?.();
    });
  },
};
