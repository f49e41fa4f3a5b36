import { readFile } from "node:fs/promises";

import { inHours } from "../support/club";
import { createGame, type Game } from "../support/game";
import { expect, test } from "./support/fixtures";

async function play(game: Game, ratings?: Parameters<Game["publish"]>[1]) {
  const matchId = await game.addMatch();
  await game.save(matchId);
  await game.save(matchId, { modifier: "gamble", modifierTarget: game.keeper }, game.coach);
  await game.kickOff(matchId);
  await game.publish(matchId, ratings, { result: { goalsFor: 2, goalsAgainst: 1 } });
  return matchId;
}

test("30.0 and 25.5 make 55.5 in 2 matches, and the row opens a profile with 2/3 trainings", async ({
  page,
  server,
  openAs,
}) => {
  const game = await createGame(server);
  const { teamId, coach, player } = game;
  await openAs(coach, "/leaderboard");
  await expect(page.getByText("No points yet")).toBeVisible();

  await play(game);
  await play(game, { [game.keeper]: { vote: 4 }, [game.forward]: { vote: 4, yellow: true } });
  for (const present of [true, false, true]) {
    const training = await coach.api.createEvent({
      teamId,
      body: { type: "training", startsAt: inHours(-3) },
    });
    const body = { entries: [{ memberId: player.memberId, present }] };
    await coach.api.saveAttendance({ teamId, eventId: training.id, body });
  }
  await page.reload();

  await expect(page.getByRole("img", { name: /Title race.*Carla Conti −6/ })).toBeVisible();
  await page
    .getByRole("button", { name: "1st, Luca Rossi, 55.5, 2 matches · average 27.75" })
    .click();
  await expect(page.getByRole("group", { name: "Fantasy total: 55.5" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Trainings: 2/3" })).toBeVisible();
});

test("a past season keeps its table, its awards and its profile", async ({
  page,
  server,
  openAs,
}) => {
  const game = await createGame(server);
  await play(game, { [game.forward]: { goals: 2 } });
  await game.coach.api.startSeason({ teamId: game.teamId, body: { label: "2027/28" } });

  await openAs(game.player, "/profile");
  await expect(page.getByRole("group", { name: "Fantasy total: 0.0" })).toBeVisible();
  await page.getByRole("tab", { name: "Leaderboard" }).click();
  await page.getByRole("button", { name: /2026\/27 Champion: Luca Rossi/ }).click();

  await page.getByRole("tab", { name: "Players" }).click();
  await expect(page.getByRole("button", { name: "1st, Marco Bianchi, 2," })).toBeVisible();
  await page.getByRole("tab", { name: "Awards" }).click();
  await expect(page.getByRole("button", { name: /Luca Rossi Champion 36.0/ })).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("group", { name: "Fantasy total: 36.0" })).toBeVisible();
});

test("a member votes, sees the winner once the vote closes, and compares with the best lineup", async ({
  page,
  server,
  openAs,
}) => {
  const game = await createGame(server);
  const matchId = await play(game, { [game.forward]: { goals: 2 } });
  await openAs(game.player, `/match/${matchId}`);

  await page.getByRole("button", { name: "Vote", exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Gigi Ferri" }).click();
  await expect(page.getByText("You voted for Gigi Ferri")).toBeVisible();
  await game.kickOff(matchId, 49);
  await expect(page.getByRole("button", { name: /Gigi Ferri Player of the match/ })).toBeVisible();

  await page.getByRole("button", { name: "Best possible lineup" }).click();
  await expect(page.getByRole("group", { name: "Best possible: 48.0" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Your points: 36.0" })).toBeVisible();
});

test("pictures go to the browser's share sheet, or are saved where it has none", async ({
  page,
  server,
  openAs,
}) => {
  const game = await createGame(server);
  await openAs(game.player, `/match/${await play(game, { [game.forward]: { goals: 2 } })}`);
  await page.getByRole("button", { name: "Share the result" }).click();
  await page.evaluate(() => Object.assign(navigator, { canShare: undefined }));
  const saving = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share picture" }).click();
  const download = await saving;
  const picture = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe("ASD Aurora vs Real Navigli.png");
  expect(picture.toString("latin1", 1, 4)).toBe("PNG");
  expect(picture.length).toBeGreaterThan(10_000);

  await page.goto("/leaderboard");
  const shared: string[] = [];
  await page.exposeFunction("onShared", (type: string) => shared.push(type));
  await page.evaluate(`Object.assign(navigator, {
    canShare: () => true,
    share: ({ files }) => onShared(files[0].type),
  })`);
  await page.getByRole("button", { name: "Share the table" }).click();
  await page.getByRole("button", { name: "Share picture" }).click();
  await expect.poll(() => shared).toEqual(["image/png"]);
});
