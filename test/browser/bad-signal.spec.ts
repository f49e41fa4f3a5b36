import type { Page } from "@playwright/test";

import { inHours } from "../support/club";
import { shown, signInByTapping, tap } from "./support/device";
import { expect, test } from "./support/fixtures";

const LINEUP_CALL = "**/teams/*/matches/*/lineup";

async function saveLineupUnheard(page: Page, { reachesServer = false } = {}) {
  await tap(page, "Suggest");
  await page.route(LINEUP_CALL, async (route) => {
    if (reachesServer) await route.fetch();
    await route.abort();
  });
  await tap(page, "Save lineup");
  await expect(page.getByRole("button", { name: "Save lineup" })).toBeHidden();
  await expect(shown(page, "Not sent yet").first()).toBeVisible();
}

const restoreSignal = (page: Page) => page.unrouteAll({ behavior: "wait" });

test("a save whose reply was lost counts once, even when repeated after kickoff", async ({
  page,
  club,
  openAs,
}) => {
  const match = { teamId: club.teamId, matchId: await club.addMatch() };
  await openAs(club.player, `/match/${match.matchId}/lineup`);
  await saveLineupUnheard(page, { reachesServer: true });

  await club.kickOff(match.matchId);
  await restoreSignal(page);
  await expect(shown(page, "Not sent yet")).toHaveCount(0);
  await expect(shown(page, "Not saved")).toHaveCount(0);
  expect((await club.player.api.getMatch(match)).myLineup?.version).toBe(1);
});

test("queued work waits out an ended session, and is sent after signing in", async ({
  page,
  club,
  openAs,
}) => {
  const match = { teamId: club.teamId, matchId: await club.addMatch() };
  await openAs(club.player, `/match/${match.matchId}/lineup`);
  await saveLineupUnheard(page);

  await club.player.api.signOut({ body: { everywhere: true } });
  await restoreSignal(page);
  await expect(shown(page, "You were signed out.")).toBeVisible();
  await signInByTapping(page, club.player);
  await expect(page).toHaveURL(`/match/${match.matchId}`);
  await expect.poll(async () => (await club.coach.api.getMatch(match)).managers).toHaveLength(1);
});

test("a queued lineup that meets a newer one from another device asks which to keep", async ({
  page,
  club,
  openAs,
  newDevice,
}) => {
  const match = { teamId: club.teamId, matchId: await club.addMatch() };
  const version = async () => (await club.player.api.getMatch(match)).myLineup?.version;
  await openAs(club.player, `/match/${match.matchId}/lineup`);
  await saveLineupUnheard(page);

  const tablet = await newDevice();
  await openAs(club.player, `/match/${match.matchId}/lineup`, tablet);
  await tap(tablet, "Suggest");
  await tap(tablet, "Save lineup");
  await expect.poll(version).toBe(1);

  await restoreSignal(page);
  await page.goto("/");
  await expect(page.getByRole("alert")).toContainText("changed from another device");
  await tap(page, "Open");
  await expect(shown(page, "Which lineup do you keep?")).toBeVisible();
  expect(await version()).toBe(1);
  await tap(page, "Keep this device’s");
  await expect.poll(version).toBe(2);
});

test("a phone ten minutes slow locks the builder at the server's kickoff", async ({
  page,
  club,
  openAs,
}) => {
  const matchId = await club.addMatch(inHours(5 / 60));
  await page.clock.install({ time: inHours(-10 / 60) });
  await openAs(club.player, `/match/${matchId}/lineup`);
  await expect(shown(page, /Locks in [34] min/)).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward("05:00");
  await expect(shown(page, "Lineups locked at kickoff")).toBeVisible();
  await expect(page.getByRole("button", { name: "Suggest" })).toBeHidden();
});

test("a phone ten minutes fast can still save before the server's kickoff", async ({
  page,
  club,
  openAs,
}) => {
  const matchId = await club.addMatch(inHours(5 / 60));
  await page.clock.install({ time: inHours(10 / 60) });
  await openAs(club.player, `/match/${matchId}/lineup`);
  await tap(page, "Suggest");
  await tap(page, "Save lineup");
  await expect(shown(page, "Lineup saved")).toBeVisible();
});

test("published scores reach an open screen by themselves", async ({ page, club, openAs }) => {
  const match = { teamId: club.teamId, matchId: await club.addMatch() };
  await club.player.api.saveLineup({ ...match, body: { picks: club.picks, modifier: "none" } });
  await club.kickOff(match.matchId);
  await Promise.all([page.waitForResponse("**/me/stream"), openAs(club.player)]);
  await expect(shown(page, "vs Real Navigli")).toBeVisible();

  const ratings = club.picks.map((memberId) => ({ memberId, played: true, vote: 6.5 }));
  await club.coach.api.publishRatings({ ...match, body: { ratings } });
  await expect(shown(page, "32.5")).toBeVisible();
});
