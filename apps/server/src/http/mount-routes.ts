import type { RouteName } from "@fantamates/domain/contract/calls";
import { parseInput } from "@fantamates/domain/contract/problems";
import type { Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import { schemas } from "@fantamates/domain/contract/schemas";
import type { Hono } from "hono";

import type { Services } from "../services";
import { admit } from "./guards";
import type { Call, Handlers, HttpEnv } from "./handler";
import { readBody, readParams } from "./request-input";

type AnyHandler = (call: Record<keyof Call<RouteName>, unknown>) => Promise<unknown>;

/** Mounts the route table, so that no handler runs before its access rule and schemas have. */
export function mountRoutes(
  app: Hono<HttpEnv>,
  services: Services,
  handlers: Handlers<typeof routes>,
): void {
  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const routeSchemas: RouteSchemas = schemas[name];
    const handle = handlers[name] as AnyHandler;

    app.on(route.method, route.path, async (http) => {
      http.set("routeName", name);
      const answer = await handle({
        services,
        http,
        caller: await admit(services.db, http, route.access),
        params: readParams(http),
        query: routeSchemas.query && parseInput(routeSchemas.query, http.req.query()),
        body: await readBody(http, route, routeSchemas),
      });
      if (answer instanceof Response) return answer;
      if (!routeSchemas.reply) return new Response(null, { status: route.status ?? 204 });
      return new Response(JSON.stringify(answer), {
        status: route.status ?? 200,
        headers: { "Content-Type": "application/json" },
      });
    });
  }
}
