import { expect, test } from "vitest";

import { startTestServer } from "../support/server";

const server = await startTestServer();

test("health answers with the server's time", async () => {
  const { status, headers } = await server.stranger.attempt("getHealth");
  expect(status).toBe(200);
  expect(Math.abs(Number(headers.get("x-server-time")) - Date.now())).toBeLessThan(30_000);
});

test("a call without a token is refused in the error format", async () => {
  const { status, body } = await server.stranger.attempt("streamChanges");
  expect(status).toBe(401);
  expect(body).toEqual({ error: { code: "unauthorized", message: "Sign in to continue." } });
});
