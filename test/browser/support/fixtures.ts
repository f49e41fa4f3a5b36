import { randomInt } from "node:crypto";

import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

import { createClub, PASSWORD, type Club } from "../../support/club";
import { httpClient } from "../../support/http";
import { devServerAt, startBuiltServer, type AppServer } from "./servers";

export { expect };

interface Fixtures {
  /** A coach, a player and five more who make a valid lineup, made through the API. */
  club: Club;
  /** Opens an address already signed in, on the test's page unless another is given. */
  openAs: (person: { email: string }, path?: string, on?: Page) => Promise<void>;
  /** A page that shares no storage with the test's own. */
  newDevice: () => Promise<Page>;
  /** Errors that no script caught. Any at all fails the test. */
  uncaught: Error[];
}

export const test = base.extend<Fixtures, { server: AppServer }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const { DEV_URL } = process.env;
      const server = DEV_URL ? devServerAt(DEV_URL) : await startBuiltServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 90_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  extraHTTPHeaders: ({ extraHTTPHeaders }, provide) =>
    provide({
      ...extraHTTPHeaders,
      "X-Forwarded-For": `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
    }),

  uncaught: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on("weberror", (event) => errors.push(event.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  club: async ({ server }, provide) => provide(await createClub(server)),

  openAs: ({ server, page }, provide) =>
    provide(async ({ email }, path = "/", on = page) => {
      const { user, ...tokens } = await httpClient(server.url).api.login({
        body: { email, password: PASSWORD },
      });
      // Any page of the origin can reach its storage, and this one does not start the app.
      await on.goto("/health");
      await on.evaluate(
        (credentials) => localStorage.setItem("credentials", credentials),
        JSON.stringify({ ...tokens, accountId: user.id }),
      );
      await on.goto(path);
    }),

  async newDevice({ browser, uncaught }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context.on("weberror", (event) => uncaught.push(event.error())));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
