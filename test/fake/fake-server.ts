import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { RouteName } from "@fantamates/domain/contract/calls";
import { errorStatuses } from "@fantamates/domain/contract/errors";
import { parseInput } from "@fantamates/domain/contract/problems";
import type { Route, RouteSchemas } from "@fantamates/domain/contract/route";
import { routes } from "@fantamates/domain/contract/routes";
import { schemas } from "@fantamates/domain/contract/schemas";
import { getRequestListener } from "@hono/node-server";
import { Hono, type Context, type MiddlewareHandler } from "hono";

import { accountHandlers } from "./accounts";
import { gameHandlers } from "./game";
import { teamHandlers } from "./teams";
import { emptyWorld, type World } from "./world";

const handlers = { ...accountHandlers, ...teamHandlers, ...gameHandlers };

function callerOf(world: World, { access }: Route, http: Context) {
  if (access === "public") return {};
  const token = http.req.header("Authorization")?.replace("Bearer ", "");
  const user = world.sessionTokens.get(token ?? "");
  if (!user) throw new ApiError("unauthorized");
  if (access === "user") return { user };

  const club = world.clubs.get(http.req.param("teamId") ?? "");
  const member = club?.memberOfUser.get(user.id);
  if (!member) throw new ApiError("team_not_found");
  if (access === "admin" && !member.isAdmin) throw new ApiError("forbidden");
  return { user, club, member };
}

async function answer(world: World, name: RouteName, http: Context) {
  const route: Route = routes[name];
  const schema: RouteSchemas = schemas[name];
  const caller = callerOf(world, route, http);
  const body = schema.body && parseInput(schema.body, await http.req.json());
  const { saveId = "" } = (body ?? {}) as { saveId?: string };

  const handle = handlers[name] as (call: object) => unknown;
  const reply =
    world.repliesBySaveId.get(saveId) ??
    handle({ world, params: http.req.param(), body, ...caller });
  if (saveId) world.repliesBySaveId.set(saveId, reply);
  return schema.reply
    ? Response.json(schema.reply.parse(reply), { status: route.status })
    : new Response(null, { status: route.status ?? 204 });
}

/**
 * The sign-in routes, the main calls and the lock rule, in memory and from the domain's own rules.
 * `interfere` stands between it and its callers, for tests of a bad network.
 */
export async function startFakeServer(interfere: MiddlewareHandler = (_, next) => next()) {
  const world = emptyWorld();
  const app = new Hono().use(interfere);
  for (const name of Object.keys(handlers) as RouteName[]) {
    app.on(routes[name].method, routes[name].path, (http) => answer(world, name, http));
  }
  app.onError((error, http) => {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, details } = error;
    return http.json({ error: { code, message, details } }, errorStatuses[code]);
  });

  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const http = createServer(listener).listen(0, "127.0.0.1");
  await once(http, "listening");
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    world,
    close() {
      http.close().closeAllConnections();
    },
  };
}
