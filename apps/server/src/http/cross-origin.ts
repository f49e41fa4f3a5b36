import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

import type { HttpEnv } from "./handler";

export function ownOriginOnly(publicUrl: string): MiddlewareHandler<HttpEnv> {
  const answerBrowser = cors({
    origin: publicUrl,
    exposeHeaders: ["X-Server-Time", "Content-Disposition", "Retry-After"],
    maxAge: 7200,
  });
  return (http, next) => (http.env.incoming.headers.origin ? answerBrowser(http, next) : next());
}
