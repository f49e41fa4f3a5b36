import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { createEmptyClub, inHours } from "../support/club";
import { sampleFile, textFile } from "../support/import-files";
import { expect, test } from "./support/fixtures";

const NEXT_YEAR = new Date().getFullYear() + 1;

const tap = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).click();

async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Choose a file");
  await (await chooser).setFiles({ name: "list.csv", mimeType: "text/csv", buffer });
}

test("a coach imports a roster and a league's fixtures, and has a playable game", async ({
  page,
  server,
  openAs,
}) => {
  const { teamId, coach } = await createEmptyClub(server, "The Dawn");
  await openAs(coach, "/manage/import-roster");
  await chooseFile(page, Buffer.from("Niccolò", "latin1"));
  await expect(page.getByText(/This file is not UTF-8 text/)).toBeVisible();
  await chooseFile(page, sampleFile("roster-italian-excel.csv"));
  await tap(page, "Import 4 players");

  await expect(page).toHaveURL("/manage");
  await tap(page, /Import fixtures/);
  await chooseFile(
    page,
    textFile(
      "Data;Ora;Casa;Ospite",
      "01/03/2020;15.00;ASD Aurora;Old Boys",
      `04/05/${NEXT_YEAR};15.00;Real Navigli;ASD Aurora`,
      `04/05/${NEXT_YEAR};17.00;Old Boys;Bar & Sport`,
    ),
  );
  await expect(page.getByText("No rows can be imported yet")).toBeVisible();
  await tap(page, /Your team in this file/);
  await page.getByRole("dialog").getByText("ASD Aurora").click();
  await expect(page.getByRole("checkbox", { name: "vs Old Boys" })).not.toBeChecked();
  await expect(page.getByText(`4 May ${NEXT_YEAR}, 15:00`)).toBeVisible();
  await tap(page, "Read month first");
  await expect(page.getByText(`5 Apr ${NEXT_YEAR}, 15:00`)).toBeVisible();
  await tap(page, "Import 1 fixture");

  await page.getByRole("tab", { name: "Matches" }).click();
  await tap(page, "Pick your lineup");
  await tap(page, "Suggest");
  await tap(page, "Save lineup");
  await expect
    .poll(async () => (await coach.api.listMatches({ teamId })).matches)
    .toMatchObject([{ startsAt: `${NEXT_YEAR}-04-05T13:00:00.000Z`, lineupStatus: "saved" }]);
});

test("a coach corrects the columns and a row of a pasted table", async ({ page, club, openAs }) => {
  await openAs(club.coach, "/manage/import-roster");
  await page
    .getByLabel("Or paste a list")
    .fill("Who,Role,Cost\nGigi Ferri,GK,10\nUgo Re,Wizard,99");
  await tap(page, "Read the list");
  await tap(page, /^Columns/);
  await tap(page, /^Who/);
  await page.getByText("Full name").click();
  await tap(page, "Done");
  await expect(page.getByText("Already on the roster")).toBeVisible();

  await tap(page, "Fix row 3");
  await page.getByRole("radio", { name: "FWD" }).click();
  await page.getByRole("textbox", { name: "Cost" }).fill("99");
  await tap(page, "Done");
  await expect(page.getByText("Enter 50 or less.")).toBeVisible();
  await page.getByRole("textbox", { name: "Cost" }).fill("9");
  await tap(page, "Done");
  await tap(page, "Import 1 player");

  await expect(page).toHaveURL("/manage");
  const { members } = await club.coach.api.listMembers({ teamId: club.teamId });
  expect(members.at(-1)).toMatchObject({ name: "Ugo Re", role: "FWD", cost: 9 });
});

test("importing again offers to move a match", async ({ page, club, openAs }) => {
  const id = await club.addMatch();
  await openAs(club.coach, "/manage/import-fixtures");
  await chooseFile(page, textFile("date,opponent", `${NEXT_YEAR}-06-20 15:00,Real Navigli`));
  await expect(page.getByRole("radio", { name: "New match" })).toBeChecked();
  await page.getByRole("radio", { name: "Move that one" }).click();
  await tap(page, "Import 1 fixture");

  await expect(page).toHaveURL("/manage");
  const { events } = await club.coach.api.listEvents({ teamId: club.teamId });
  expect(events).toMatchObject([{ id, startsAt: `${NEXT_YEAR}-06-20T13:00:00.000Z` }]);
});

test("an export downloads with the mark that Excel needs", async ({ page, club, openAs }) => {
  await openAs(club.coach, "/manage/export");
  const downloading = page.waitForEvent("download");
  await tap(page, "Export Roster");
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("ASD Aurora - Roster.csv");
  expect(await readFile(await download.path(), "utf8")).toMatch(/^\uFEFFName,Role,Cost/);
});

test("a member gets a calendar feed, and turns it off", async ({ page, club, openAs }) => {
  await openAs(club.player, "/calendar-feed");
  await tap(page, "Get my link");
  const url = await page.getByText("/feeds/").innerText();
  expect((await fetch(url)).status).toBe(200);

  await page.reload();
  await tap(page, "Turn off the feed");
  await tap(page, "Continue");
  await expect(page.getByRole("button", { name: "Get my link" })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test("fair sides are adjusted by hand, outlast a reload and are shared", async ({
  page,
  context,
  club,
  openAs,
}) => {
  const { teamId, coach } = club;
  const eventId = await club.addMatch(inHours(30));
  for (const memberId of [...club.picks, coach.memberId]) {
    await coach.api.setAvailability({ teamId, eventId, memberId, body: { answer: "in" } });
  }
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "share"));
  await openAs(coach, `/event/${eventId}/sides`);

  const bibs = page.getByRole("button", { name: /^Move .* to Shirts$/ });
  await expect(bibs).toHaveCount(3);
  await bibs.first().click();
  await expect(page.getByText("One side has 2 more players.")).toBeVisible();
  await page.reload();
  await expect(bibs).toHaveCount(2);

  await tap(page, "Share the sides");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Bibs:(\n\d\. .+){2}\n\nShirts:(\n\d\. .+){4}$/);
});
