import { ApiError } from "@fantamates/domain/contract/api-error";
import { Hono } from "hono";

import { handlers } from "./handlers";
import { mountAppLinks } from "./http/app-links";
import { ownOriginOnly } from "./http/cross-origin";
import { errorResponse } from "./http/error-response";
import type { HttpEnv } from "./http/handler";
import { mountRoutes } from "./http/mount-routes";
import { stampAndLog } from "./http/request-log";
import { mountWebApp } from "./http/web-app";
import type { Services } from "./services";

export function createApp(services: Services, webRoot?: string): Hono<HttpEnv> {
  const app = new Hono<HttpEnv>();
  app.use(stampAndLog(services.log), ownOriginOnly(services.settings.publicUrl));

  mountRoutes(app, services, handlers);
  mountAppLinks(app, services.settings);
  if (webRoot) mountWebApp(app, webRoot, services.settings);

  app.notFound((http) => errorResponse(new ApiError("not_found"), http, services.log));
  app.onError((error, http) => errorResponse(error, http, services.log));
  return app;
}
