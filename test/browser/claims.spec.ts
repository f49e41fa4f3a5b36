import { joinClub } from "../support/club";
import { expect, test } from "./support/fixtures";

test("a joiner says who they are, the coach confirms, and the two become one", async ({
  page,
  club,
  server,
  openAs,
  newDevice,
}) => {
  const tom = await joinClub(server, club.code, "Tom K.");
  await openAs(tom);
  await expect(page.getByText(/There is a Tom Keller/)).toBeVisible();
  await page.getByRole("button", { name: "That’s me" }).click();
  const waiting = page.getByText("Waiting for an admin to confirm that you are Tom Keller.", {
    exact: true,
  });
  await expect(waiting).toBeVisible();

  const coach = await newDevice();
  await openAs(club.coach, "/manage/claims", coach);
  await coach.getByRole("button", { name: "Confirm: Tom K." }).click();
  await coach.getByRole("button", { name: "Link them" }).click();
  await expect(coach.getByText("Nobody to confirm")).toBeVisible();

  await expect(waiting).toBeHidden();
  await expect(page.getByRole("heading", { name: "Matches", exact: true })).toBeVisible();
  expect((await tom.api.getMe()).memberships).toMatchObject([{ member: { id: club.picks[2] } }]);
});

test("a joiner under a nickname finds their name on the roster", async ({
  page,
  club,
  server,
  openAs,
}) => {
  const tank = await joinClub(server, club.code, "The Tank");
  await openAs(tank);
  await page.getByRole("button", { name: "Find my name" }).click();
  await page.getByRole("button", { name: "That’s me: Tom Keller" }).click();
  await expect(page.getByRole("heading", { name: "Matches", exact: true })).toBeVisible();

  expect((await tank.api.getOwnClaim({ teamId: club.teamId })).claimedId).toBe(club.picks[2]);
});

test("the coach confirms every matching name at once, and looks at a nickname alone", async ({
  page,
  club,
  server,
  openAs,
}) => {
  for (const [at, name] of ["Gigi Ferri", "Samir", "The Tank"].entries()) {
    const { api } = await joinClub(server, club.code, name);
    await api.setOwnClaim({ teamId: club.teamId, body: { playerId: club.picks[at] } });
  }
  await openAs(club.coach);
  await page.getByRole("button", { name: "See who is who" }).click();
  await page.getByRole("button", { name: "Confirm 2 matching names" }).click();
  await page.getByRole("button", { name: "Link them" }).click();

  await expect(page.getByText("2 teammates confirmed")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Confirm/ })).toHaveCount(1);
  await expect(page.getByRole("button", { name: "Confirm: The Tank" })).toBeVisible();
});

test("the coach links the two from the roster", async ({ page, club, openAs }) => {
  await openAs(club.coach, "/manage/roster");
  await page.getByRole("button", { name: /Luca Rossi/ }).click();
  await page.getByRole("button", { name: /Link to a player you added/ }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Gigi Ferri/ })
    .click();
  await page.getByRole("button", { name: "Link them" }).click();

  await expect(page.getByRole("button", { name: /Gigi Ferri.*GK/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Luca Rossi/ })).toBeHidden();
});
