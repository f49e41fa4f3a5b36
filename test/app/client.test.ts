import { createClient, NoAnswerError, tokensInMemory } from "@fantamates/client";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import { afterAll, beforeEach, expect, test, vi } from "vitest";

import { startFakeServer } from "../fake/fake-server";
import { signUp } from "../support/club";

type Interference = (http: Context<{ Bindings: HttpBindings }>) => unknown;

const interference = new Map<string, Interference>();
const paths: string[] = [];
const server = await startFakeServer(async (http, next) => {
  paths.push(http.req.path);
  const response = await interference.get(http.req.path)?.(http);
  return response instanceof Response ? response : next();
});
afterAll(server.close);
beforeEach(() => interference.clear());

const dropConnection: Interference = (http) => {
  http.env.incoming.socket.destroy();
  return new Response();
};

async function signedInClient() {
  const tokens = tokensInMemory(await signUp(server));
  const heard = { onSessionEnded: vi.fn(), onClockOffset: vi.fn() };
  paths.length = 0;
  return { ...createClient({ baseUrl: server.url, tokens, ...heard }), tokens, ...heard };
}

async function expiredClient() {
  const client = await signedInClient();
  server.world.sessionTokens.clear();
  return client;
}

test("five calls refused at once share one refresh, and all succeed", async () => {
  const { api } = await expiredClient();
  const replies = await Promise.all(Array.from({ length: 5 }, () => api.getMe()));
  expect(replies.map(({ user }) => user.displayName)).toEqual(Array(5).fill("Anna Verdi"));
  expect(paths.filter((path) => path === "/auth/refresh")).toHaveLength(1);
});

test.each<[string, Interference]>([
  ["has no signal", dropConnection],
  ["meets a proxy's 502", (http) => http.text("Bad gateway", 502)],
  ["meets a server fault", (http) => http.json({ error: { code: "internal" } }, 500)],
  ["is rate limited", (http) => http.json({ error: { code: "rate_limited" } }, 429)],
  ["meets a Wi-Fi portal's 401", (http) => http.html("<h1>Log in to go online</h1>", 401)],
  ["meets a Wi-Fi portal's page", (http) => http.html("<h1>Welcome</h1>")],
])("a refresh that %s signs nobody out", async (_, fault) => {
  const { api, onSessionEnded } = await expiredClient();
  interference.set("/auth/refresh", fault);
  await expect(api.getMe()).rejects.toThrow();
  expect(onSessionEnded).not.toHaveBeenCalled();

  interference.clear();
  await expect(api.getMe()).resolves.toMatchObject({ memberships: [] });
});

test("a refresh that the server refuses ends the session", async () => {
  const { api, tokens, onSessionEnded } = await expiredClient();
  server.world.refreshTokens.clear();
  await expect(api.getMe()).rejects.toMatchObject({ code: "unauthorized" });
  expect(onSessionEnded).toHaveBeenCalledOnce();
  expect(await tokens.read()).toBeNull();
});

test("a refresh does not undo a sign-out made while it was under way", async () => {
  const { api, tokens } = await expiredClient();
  interference.set("/auth/refresh", () => tokens.write(null));
  await expect(api.getMe()).rejects.toMatchObject({ code: "unauthorized" });
  expect(await tokens.read()).toBeNull();
});

test("a wrong password is not taken for an expired session", async () => {
  const { api, onSessionEnded } = await signedInClient();
  const login = api.login({ body: { email: "anna@example.com", password: "wrong" } });
  await expect(login).rejects.toMatchObject({ name: "ApiError", code: "credentials_wrong" });
  expect(paths).toEqual(["/auth/login"]);
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test("a server that never answers is given up on", async () => {
  interference.set("/me", () => new Promise(() => {}));
  const { api } = createClient({ baseUrl: server.url, timeoutMs: 20 });
  await expect(api.getMe()).rejects.toBeInstanceOf(NoAnswerError);
});

test("even a refusal tells how far the server's clock is ahead", async () => {
  const { api, onClockOffset } = await signedInClient();
  interference.set("/me", (http) =>
    http.json({ error: { code: "forbidden" } }, 403, {
      "X-Server-Time": String(Date.now() + 600_000),
    }),
  );
  await expect(api.getMe()).rejects.toMatchObject({ code: "forbidden" });
  expect(Math.round(onClockOffset.mock.calls[0]![0] / 60_000)).toBe(10);
});

test("a path parameter stays one segment, whatever it holds", async () => {
  const { api } = await signedInClient();
  const listing = api.listMatches({ teamId: "../me?" });
  await expect(listing).rejects.toMatchObject({ code: "team_not_found" });
});

test("the live stream hands over each change, and skips heartbeats", async () => {
  const { listen } = await signedInClient();
  const events = ': alive\n\ndata: {"teamId":"a"}\n\n: alive\n\ndata: {"teamId":"b"}\n\n';
  interference.set("/me/stream", () => new Response(events));
  const listener = { signal: new AbortController().signal, onOpen: vi.fn(), onChange: vi.fn() };
  await listen(listener);
  expect(listener.onOpen).toHaveBeenCalledOnce();
  expect(listener.onChange.mock.calls).toEqual([[{ teamId: "a" }], [{ teamId: "b" }]]);
});
