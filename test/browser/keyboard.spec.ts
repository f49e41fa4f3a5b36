import type { Locator } from "@playwright/test";

import { expect, test } from "./support/fixtures";

const MOST_STOPS = 80;

/** Reaches a control as someone without a pointer would, which `locator.press` does not prove. */
async function tabTo(control: Locator, ...keys: string[]) {
  const { keyboard } = control.page();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++) await keyboard.press("Tab");
  await expect(control).toBeFocused();
  for (const key of keys) await keyboard.press(key);
}

test("the keyboard works tabs, fields, switches and a question", async ({ page, club, openAs }) => {
  await openAs(club.coach, "/profile");
  await tabTo(page.getByRole("tab", { name: "Calendar" }), "Enter");
  await tabTo(page.getByRole("button", { name: "Add event" }).first(), "Enter");

  await tabTo(page.getByRole("radio", { name: "Match" }), "Space", "ArrowRight");
  await expect(page.getByRole("radio", { name: "Training" })).toBeChecked();
  // The same date whichever of day and month the browser asks for first.
  const date = page.getByLabel("Date", { exact: true });
  await tabTo(date, ..."03032099".split(""));
  await expect(date).toHaveValue("2099-03-03");
  const repeat = page.getByRole("switch", { name: "Repeat every week" });
  await tabTo(repeat, "Space");
  await expect(repeat).toBeChecked();
  await expect(page.getByText("3 Mar 2099")).toBeVisible();
  const place = page.getByRole("textbox", { name: "Place" });
  await tabTo(place, ..."Park".split(""));

  const question = page.getByRole("dialog");
  await tabTo(page.getByRole("button", { name: "Back" }), "Enter");
  await tabTo(question.getByRole("button", { name: "Discard" }), "Escape");
  await expect(question).toBeHidden();
  await expect(place).toHaveValue("Park");
  await expect(page.getByRole("button", { name: "Back" })).toBeFocused();
  await page.keyboard.press("Enter");
  await tabTo(question.getByRole("button", { name: "Discard" }), "Enter");
  await expect(page).toHaveURL("/calendar");
});

test("the keyboard works sheets, steppers, checkboxes and chips", async ({
  page,
  club,
  openAs,
}) => {
  await openAs(club.coach, "/manage/team");
  await tabTo(page.getByRole("button", { name: /^Time zone/ }), "Enter");
  await tabTo(page.getByRole("dialog").getByLabel("Search"), ..."madrid".split(""));
  await tabTo(page.getByRole("dialog").getByRole("button", { name: /Madrid/ }), "Enter");
  await expect(page.getByRole("button", { name: "Time zone: Europe/Madrid" })).toBeFocused();

  const matchId = await club.addMatch();
  await page.goto(`/match/${matchId}/lineup`);
  const keeper = page.getByRole("checkbox", { name: "Gigi Ferri" });
  await tabTo(keeper, "Space");
  await expect(keeper).toBeChecked();

  await club.kickOff(matchId);
  await page.goto(`/match/${matchId}/ratings`);
  const card = page.getByRole("group", { name: "Gigi Ferri" });
  await tabTo(card.getByRole("button", { name: "Gigi Ferri" }), "Enter");
  await tabTo(card.getByRole("button", { name: "7", exact: true }), "Space");
  await tabTo(card.getByRole("group", { name: "Assists" }).getByRole("button").last(), "Enter");
  await expect(card).toContainText("8.0");
});

test("Tab follows a list from top to bottom after its rows were reused", async ({
  page,
  club,
  openAs,
}) => {
  await openAs(club.player, `/match/${await club.addMatch()}/lineup`);
  for (const name of ["MID", "GK", "All"]) await page.getByRole("radio", { name }).tap();
  const rows = page.getByRole("checkbox");
  await expect(rows).toHaveCount(7);
  await expect(async () => {
    const tops = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
  }).toPass({ timeout: 15_000 });
});
