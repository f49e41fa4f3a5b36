import type { Page } from "@playwright/test";

import { deskOf } from "../support/desk";
import { expect, test } from "./support/fixtures";

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).first().click();
const tick = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });

async function save(page: Page, outcome = "Saved") {
  await tap(page, "Save attendance");
  await expect(page.getByText(outcome, { exact: true })).toBeVisible();
}

test("after 3 trainings with 2 present, the profile shows 2/3", async ({
  page,
  club,
  openAs,
  newDevice,
}) => {
  await Promise.all([-72, -48, -24].map(deskOf(club).addTraining));
  await openAs(club.coach, "/manage");
  await tap(page, "Attendance");
  await page.getByRole("tab", { name: "Trainings" }).click();
  for (const [done, name] of ["Luca Rossi", "Gigi Ferri", "Luca Rossi"].entries()) {
    await expect(page.getByRole("button", { name: "Not recorded" })).toHaveCount(3 - done);
    await tap(page, /Not recorded/);
    await tick(page, name).click();
    await save(page);
    await tap(page, "Back");
  }

  const own = await newDevice();
  await openAs(club.player, "/profile", own);
  await expect(own.getByRole("group", { name: "Trainings: 2/3" })).toBeVisible();
});

test("full attendance takes two taps, and can be cleared again", async ({ page, club, openAs }) => {
  const training = { teamId: club.teamId, eventId: await deskOf(club).addTraining(-1) };
  await openAs(club.coach, `/event/${training.eventId}/attendance`);
  await tap(page, "Everyone present");
  await save(page);
  const { members } = await club.coach.api.getAttendance(training);
  expect(members.map(({ present }) => present)).toEqual(Array(7).fill(true));

  await tap(page, "Clear attendance");
  await page.getByRole("dialog").getByRole("button", { name: "Clear attendance" }).click();
  await expect(page.getByText("0 of 7 present")).toBeVisible();
});

test("ticks outlive a reload, and saves made offline all arrive", async ({
  page,
  context,
  club,
  openAs,
}) => {
  const training = { teamId: club.teamId, eventId: await deskOf(club).addTraining(1) };
  await club.player.api.setAvailability({
    ...training,
    memberId: club.player.memberId,
    body: { answer: "in" },
  });
  await openAs(club.coach, `/event/${training.eventId}/attendance`);
  await tap(page, "As they answered");
  await expect(page.getByText("1 of 7 present")).toBeVisible();
  await page.reload();
  await expect(tick(page, "Luca Rossi")).toBeChecked();

  await context.setOffline(true);
  await save(page, "Not sent yet");
  await tick(page, "Tom Keller").click();
  await save(page, "Not sent yet");
  await context.setOffline(false);

  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  const { members } = await club.coach.api.getAttendance(training);
  expect(members.filter(({ present }) => present).map(({ name }) => name)).toEqual([
    "Luca Rossi",
    "Tom Keller",
  ]);
});

test("in a list of 30, a tick stays on its own row through scrolling", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach } = club;
  for (let number = 10; number < 33; number += 1)
    await coach.api.addMember({ teamId, body: { name: `Youth ${number}` } });
  await openAs(coach, `/event/${await deskOf(club).addTraining(-1)}/attendance`);
  const ticked = page.getByRole("checkbox", { checked: true });

  await tick(page, "Gigi Ferri").click();
  await expect(ticked).toHaveAccessibleName("Gigi Ferri");
  await page.mouse.wheel(0, 3000);
  await expect(tick(page, "Youth 30")).toBeInViewport();
  await expect(ticked.filter({ hasText: "Youth" })).toHaveCount(0);
  await page.mouse.wheel(0, -3000);
  await expect(ticked).toBeInViewport();
  await expect(ticked).toHaveAccessibleName("Gigi Ferri");
});
