import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import { inHours } from "../support/club";
import { expect, test } from "./support/fixtures";

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

test("a coach adds a weekly training, then moves and cancels it from one week on", async ({
  page,
  club,
  openAs,
}) => {
  const stored = async () => (await club.coach.api.listEvents({ teamId: club.teamId })).events;
  await openAs(club.coach, "/calendar");
  await button(page, "Add event").click();
  await page.getByRole("radio", { name: "Training" }).click();
  await page.getByLabel("Date", { exact: true }).fill("2100-03-16");
  await page.getByLabel("Start").fill("20:30");
  await page.getByRole("switch", { name: "Repeat every week" }).click();
  await page.getByLabel("Until").fill("2100-03-01");
  await button(page, "Save").click();
  await expect(page.getByText("The repeat cannot end before it starts.")).toBeVisible();
  await page.getByLabel("Until").fill("2100-03-30");
  await button(page, "Save").click();

  await page.getByRole("tab", { name: "List" }).click();
  await expect(button(page, /Training Tue 20:30/)).toHaveCount(3);
  await button(page, /^23 Mar Training/).click();
  await button(page, "Edit").click();
  await page.getByRole("radio", { name: "This and following" }).click();
  await page.getByLabel("Start").fill("19:00");
  await button(page, "Save").click();
  await expect(page.getByText("19:00–20:30")).toBeVisible();

  await button(page, "Edit").click();
  await button(page, "Cancel event").click();
  await button(page.getByRole("dialog"), "Cancel event").click();
  await expect(page.getByText("Event cancelled")).toBeVisible();
  expect(await stored()).toMatchObject([
    { startsAt: "2100-03-16T19:30:00.000Z", status: "scheduled" },
    { startsAt: "2100-03-23T18:00:00.000Z", status: "cancelled" },
    { startsAt: "2100-03-30T17:00:00.000Z", status: "scheduled" },
  ]);
});

test("the editor asks before a kickoff in the past, and names what a deletion loses", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, player, picks } = club;
  const matchId = await club.addMatch();
  await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  await coach.api.setCallups({ teamId, matchId, body: { memberIds: picks } });
  await openAs(coach, `/event/${matchId}/edit`);

  await page.getByLabel("Date", { exact: true }).fill("2020-01-05");
  await coach.api.updateMember({ teamId, memberId: player.memberId, body: { isAdmin: true } });
  await player.api.updateEvent({ teamId, eventId: matchId, body: { place: "The other admin’s" } });
  await expect(page.getByLabel("Place")).toHaveValue("The other admin’s");
  await button(page, "Save").click();
  await button(page, "Save and lock").click();
  await button(page, "Edit").click();
  expect(await coach.api.getMatch({ teamId, matchId })).toMatchObject({ status: "locked" });

  await page.getByLabel("Place").fill("Typed and abandoned");
  await button(page, "Delete event").click();
  await expect(page.getByRole("dialog")).toContainText(
    "This also deletes 1 lineup and 5 call-ups.",
  );
  await button(page, "Delete").click();
  await expect(page.getByText("No matches or trainings yet")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the month turns to its first event, and a day's Add opens the editor on it", async ({
  page,
  club,
  openAs,
}) => {
  const [year, month] = new Date()
    .toLocaleDateString("sv", { timeZone: "Europe/Rome" })
    .split("-")
    .map(Number);
  // Past midnight in Rome, while it is still the 14th on the device and in UTC.
  const kickoff = new Date(Date.UTC(year!, month!, 14, 23, 30)).toISOString();
  await club.addMatch(kickoff);
  await openAs(club.coach, "/calendar");

  await button(page, "Next month").click();
  await expect(page.getByRole("button", { pressed: true })).toHaveAccessibleName(
    / 15 \w+, vs Real Navigli$/,
  );
  await button(page, /^\w+day 20 \w+$/).click();
  await button(page, /^Add on/).click();
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue(`${kickoff.slice(0, 8)}20`);
});

test("a player answers in one tap without signal, and the coach reads the reason", async ({
  page,
  context,
  club,
  openAs,
  newDevice,
}) => {
  const { teamId, coach, player } = club;
  const { id } = await coach.api.createEvent({
    teamId,
    body: { type: "training", startsAt: inHours(50) },
  });
  await openAs(player, "/calendar");
  const out = button(page, /^Out: Training/);
  await expect(out).toBeVisible();

  await context.setOffline(true);
  await out.click();
  await expect(page.getByText("Not sent yet")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("Not sent yet")).toBeHidden();
  await expect(out).toHaveAttribute("aria-pressed", "true");

  await button(page, /^\d+ \w+ Training/).click();
  await button(page, /^Add a reason/).click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Night shift");
  await button(page, "Save").click();

  const desk = await newDevice();
  await openAs(coach, `/event/${id}/answers`, desk);
  await expect(desk.getByText("Night shift")).toBeVisible();
  await button(desk, "In: Gigi Ferri").click();
  await expect(page.getByText("1 in · 1 out · 5 to answer")).toBeVisible();
});

test("a long name stays whole beside In and Out on a narrow phone", async ({
  page,
  club,
  openAs,
}) => {
  const name = "Papastathopoulos";
  await club.coach.api.addMember({ teamId: club.teamId, body: { name } });
  await page.setViewportSize({ width: 320, height: 844 });
  await openAs(club.coach, `/event/${await club.addMatch()}/answers`);

  const heightOf = (text: string) => page.getByText(text).evaluate((title) => title.clientHeight);
  expect(await heightOf(name)).toBe(await heightOf("Gigi Ferri"));
});

test("Add to my calendar downloads the event as an .ics file", async ({ page, club, openAs }) => {
  await openAs(club.player, `/event/${await club.addMatch("2100-01-10T13:30:00Z")}`);
  const downloading = page.waitForEvent("download");
  await button(page, "Add to my calendar").click();
  const download = await downloading;

  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(await readFile(await download.path(), "utf8")).toContain("DTSTART:21000110T133000Z");
});
