import { randomUUID } from "node:crypto";

import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

import type { HttpEnv } from "./handler";

export function stampAndLog(log: Logger): MiddlewareHandler<HttpEnv> {
  return async (http, next) => {
    const startedAt = Date.now();
    const requestId = randomUUID();
    http.set("requestId", requestId);
    await next();

    // Set on Node's response, where they cost little and a handler's own headers override them.
    http.env.outgoing
      .setHeader("X-Request-Id", requestId)
      .setHeader("X-Server-Time", Date.now())
      .setHeader("X-Content-Type-Options", "nosniff")
      .setHeader("Cache-Control", "no-store");

    // The route's name stands in for the path, which may hold a token or an invite code.
    const route = http.get("routeName");
    if (route) log.info({ requestId, route, status: http.res.status, ms: Date.now() - startedAt });
  };
}
