import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import type { Page } from "@playwright/test";
import { proxy } from "hono/proxy";

import { inHours } from "../support/club";
import { arriveAtThePitch, shown, tap } from "./support/device";
import { expect, test } from "./support/fixtures";

test.use({ serviceWorkers: "allow" });

async function saveLineupWithoutSignal(page: Page) {
  await arriveAtThePitch(page);
  await tap(page, "Pick your lineup");
  await tap(page, "Suggest");
  await tap(page, "Save lineup");
  await expect(page.getByRole("heading", { name: "Matches" })).toBeVisible();
  await page.reload();
  await expect(shown(page, "Not sent yet")).toBeVisible();
}

test("reloads offline, and opens screens that were never visited", async ({
  page,
  club,
  openAs,
}) => {
  const matchId = await club.addMatch();
  await openAs(club.coach);
  await arriveAtThePitch(page);

  await page.reload();
  await expect(shown(page, "vs Real Navigli")).toBeVisible();
  await expect(shown(page, "Offline · updated")).toBeVisible();
  for (const path of ["/manage/roster", `/match/${matchId}/lineup`, `/match/${matchId}/callups`]) {
    await page.goto(path);
    await expect(shown(page, "Gigi Ferri")).toBeVisible();
  }

  await page.goto("/manage/medical");
  await expect(page.getByRole("heading", { name: "No connection" })).toBeVisible();
  await expect(shown(page, "Offline · updated")).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(page.getByRole("heading", { name: "No connection" })).toBeHidden();
});

test("a lineup saved offline outlives a reload, and counts if it arrives in time", async ({
  page,
  club,
  openAs,
}) => {
  const matchId = await club.addMatch();
  await openAs(club.player);
  await saveLineupWithoutSignal(page);

  await page.context().setOffline(false);
  await expect(shown(page, /^Saved$/)).toBeVisible();
  const { myLineup } = await club.player.api.getMatch({ teamId: club.teamId, matchId });
  expect(myLineup?.version).toBe(1);
});

test("a lineup that arrives after kickoff says so until dismissed", async ({
  page,
  club,
  openAs,
}) => {
  const matchId = await club.addMatch();
  await openAs(club.player);
  await saveLineupWithoutSignal(page);

  await club.kickOff(matchId);
  await page.context().setOffline(false);
  const refusal = page.getByRole("alert").filter({ hasText: "Not saved — lineup locked" });
  await expect(refusal).toContainText("You have no lineup for this match.");
  await page.reload();
  await refusal.getByRole("button", { name: "Dismiss" }).click();
  await expect(refusal).toBeHidden();
  expect((await club.player.api.getMatch({ teamId: club.teamId, matchId })).myLineup).toBeNull();
});

test("ratings begun after kickoff with no signal outlive a reload, and are published later", async ({
  page,
  club,
  openAs,
}) => {
  const match = { teamId: club.teamId, matchId: await club.addMatch(inHours(1)) };
  await club.coach.api.setCallups({ ...match, body: { memberIds: club.picks } });
  await openAs(club.coach);
  await arriveAtThePitch(page);
  await page.clock.setSystemTime(inHours(3));

  await page.goto(`/match/${match.matchId}/ratings`);
  await page.getByRole("button", { name: "7.5", exact: true }).first().click();
  await page.reload();
  await expect(shown(page, "1 of 5 rated")).toBeVisible();
  await tap(page, "Give the rest a 6");
  await tap(page, "Publish");
  await expect(shown(page, "Not sent yet")).toBeVisible();

  await club.kickOff(match.matchId);
  await page.context().setOffline(false);
  const votes = async () => (await club.coach.api.getMatch(match)).ratings.map(({ vote }) => vote!);
  await expect.poll(async () => (await votes()).sort((a, b) => a - b)).toEqual([6, 6, 6, 6, 7.5]);
});

test("any other write says that it needs a connection, and keeps its form", async ({
  page,
  club,
  openAs,
}) => {
  await openAs(club.player, "/start/create");
  await arriveAtThePitch(page);
  await page.getByRole("textbox", { name: "Team name" }).fill("Sunday Strollers");
  await tap(page, "Create team");
  await expect(page.getByRole("alert")).toContainText("This needs a connection.");

  await page.context().setOffline(false);
  await tap(page, "Create team");
  await expect(page.getByRole("button", { name: /^Sunday Strollers/ })).toBeVisible();
});

test("a new release waits until it is asked for", async ({ browser, server, club, openAs }) => {
  let release = 1;
  async function serveRelease(request: Request) {
    const { pathname, search } = new URL(request.url);
    if (pathname === "/me/stream") return new Response(null, { status: 502 });
    const reply = await proxy(server.url + pathname + search, { raw: request });
    if (pathname !== "/service-worker.js") return reply;
    return new Response(`${await reply.text()}// ${release}`, { headers: reply.headers });
  }
  const listener = getRequestListener(serveRelease, { overrideGlobalObjects: false });
  const front = createServer(listener).listen(0, "127.0.0.1");
  await once(front, "listening");
  const baseURL = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;
  const page = await browser.newPage({ baseURL });

  await openAs(club.player, "/", page);
  await arriveAtThePitch(page);
  await page.context().setOffline(false);
  await expect(shown(page, "A new version")).toBeHidden();

  release = 2;
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await Promise.all([page.waitForEvent("load"), tap(page, "Update now")]);
  await expect(page.getByRole("heading", { name: "Matches", exact: true })).toBeVisible();
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();

  await page.close();
  front.close().closeAllConnections();
});
