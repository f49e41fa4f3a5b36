import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono, MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

import type { Settings } from "../settings";
import type { HttpEnv } from "./handler";

const NOT_THE_APPS = /^\/(auth|me|teams|feeds|avatars|health|\.well-known)(\/|$)/;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const NAMES_A_FILE = /\.\w+$/;

function browserProtections({ publicUrl }: Settings): MiddlewareHandler {
  return secureHeaders({
    strictTransportSecurity: publicUrl.startsWith("https:") && "max-age=31536000",
    xFrameOptions: "DENY",
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // React Native for Web and Tamagui write their style sheets at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      connectSrc: ["'self'", "data:", "blob:"],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  });
}

const refuse =
  (pattern: RegExp): MiddlewareHandler =>
  async (http, next) =>
    pattern.test(http.req.path) ? http.notFound() : next();

const setCaching: MiddlewareHandler = async (http, next) => {
  await next();
  const lasting = http.res.ok && NAMED_BY_CONTENT.test(http.req.path);
  http.header("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
};

/** Serves the built files, and the app's page for any other address that could be a screen. */
export function mountWebApp(app: Hono<HttpEnv>, root: string, settings: Settings): void {
  app.get(
    "*",
    refuse(NOT_THE_APPS),
    browserProtections(settings),
    setCaching,
    serveStatic({ root, precompressed: true }),
    refuse(NAMES_A_FILE),
    serveStatic({ root, path: "index.html", precompressed: true }),
  );
}
