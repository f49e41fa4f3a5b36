import { createEmptyClub } from "../support/club";
import { httpClient } from "../support/http";
import { shown, signInByTapping, storedOn, tap } from "./support/device";
import { expect, test } from "./support/fixtures";

test("a link survives signing in, opens under its own team, and has a way back", async ({
  page,
  club,
  server,
}) => {
  const other = await createEmptyClub(server, "Old Boys");
  await other.coach.api.joinTeam({ body: { code: club.code } });
  const matchId = await club.addMatch();
  const builder = `/match/${matchId}/lineup`;

  await page.goto(`/leaderboard?team=${other.teamId}`);
  await signInByTapping(page, other.coach);
  await expect(page.getByRole("heading", { name: "Leaderboard" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Old Boys/ })).toBeVisible();

  await page.goto(`${builder}?team=${club.teamId}`);
  await expect(shown(page, "Gigi Ferri")).toBeVisible();
  await expect(page).toHaveURL(builder);
  await tap(page, "Back");
  await expect(page).toHaveURL(`/match/${matchId}`);
  await tap(page, "Back");
  await expect(page.getByRole("button", { name: /^ASD Aurora/ })).toBeVisible();
});

test("switching team keeps the tab, even after a link named the other", async ({
  page,
  club,
  server,
  openAs,
}) => {
  const other = await createEmptyClub(server, "Old Boys");
  await club.player.api.joinTeam({ body: { code: other.code } });
  await openAs(club.player, `/calendar?team=${other.teamId}`);
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /^Old Boys/ }).click();
  await page.getByRole("dialog").getByText("ASD Aurora").click();

  await expect(page.getByRole("button", { name: /^ASD Aurora/ })).toBeVisible();
  await expect(page).toHaveTitle("Profile · Fantamates");
  await expect(page.getByRole("tab", { name: "Manage" })).toBeHidden();
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.reload();
  await expect(page.getByRole("button", { name: /^ASD Aurora/ })).toBeVisible();
});

test("signing out warns of unsent work, and leaves nothing for the next account", async ({
  page,
  club,
  server,
  openAs,
}) => {
  const other = await createEmptyClub(server, "Old Boys");
  await openAs(club.player, `/match/${await club.addMatch()}/lineup`);
  await tap(page, "Suggest");

  await page.goto("/account");
  const { sessionToken } = await page.evaluate(() => JSON.parse(localStorage.credentials));
  await tap(page, "Sign out");
  await expect(shown(page, "Some of your work is not sent")).toBeVisible();
  await tap(page, "Sign out anyway");
  await expect(page).toHaveURL("/sign-in");
  const stored = async () => Object.keys(JSON.parse(await storedOn(page)));
  await expect.poll(async () => (await stored()).filter((key) => key !== "device")).toEqual([]);
  expect((await httpClient(server.url, sessionToken).attempt("getMe")).status).toBe(401);

  await signInByTapping(page, other.coach);
  await expect(page.getByRole("button", { name: /^Old Boys/ })).toBeVisible();
  expect(await storedOn(page)).not.toContain("Aurora");
  await expect(page.getByText("Aurora")).toHaveCount(0);
});

test("losing admin rights, and then membership, wipes what the device stored", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, player } = club;
  const keeper = { teamId, memberId: club.picks[0]! };
  const deputy = { teamId, memberId: player.memberId };
  await coach.api.setFee({ ...keeper, body: { amountDue: "987.65" } });
  await coach.api.updateMember({ ...deputy, body: { isAdmin: true } });
  await openAs(player, "/manage/fees");
  await expect.poll(() => storedOn(page)).toContain("987.65");

  await coach.api.updateMember({ ...deputy, body: { isAdmin: false } });
  await expect(shown(page, "For admins only")).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain("987.65");
  expect(await storedOn(page)).not.toContain(club.code);

  await tap(page, "Go to Matches");
  await coach.api.removeMember(deputy);
  await expect(page).toHaveURL("/start");
  await expect.poll(() => storedOn(page)).not.toContain(teamId);
});

test("a lost phone that is open signs out and forgets the fees at once", async ({
  page,
  club: { teamId, coach, picks },
  openAs,
}) => {
  await coach.api.setFee({ teamId, memberId: picks[0]!, body: { amountDue: "987.65" } });
  const listening = page.waitForResponse("**/me/stream");
  await openAs(coach, "/manage/fees");
  await listening;
  await expect.poll(() => storedOn(page)).toContain("987.65");

  await coach.api.signOut({ body: { everywhere: true } });
  await expect(shown(page, "You were signed out.")).toBeVisible();
  await expect(page.getByText("987.65")).toHaveCount(0);
  expect(await storedOn(page)).not.toContain("987.65");
});

test("two tabs share one refresh, and follow each other out", async ({
  page,
  context,
  club,
  openAs,
}) => {
  await openAs(club.player, "/health");
  await page.evaluate(() => {
    const stored = JSON.parse(localStorage.credentials);
    localStorage.credentials = JSON.stringify({ ...stored, sessionToken: "expired" });
  });
  const tabs = [page, await context.newPage()] as const;
  const bothRefused = Promise.all(
    tabs.map((tab) => tab.waitForResponse((reply) => reply.status() === 401)),
  );
  let refreshes = 0;
  await context.route("**/auth/refresh", async (route) => {
    refreshes += 1;
    await bothRefused;
    await route.continue();
  });

  await Promise.all(tabs.map((tab) => tab.goto("/account")));
  for (const tab of tabs) await expect(shown(tab, club.player.email).first()).toBeVisible();
  expect(refreshes).toBe(1);

  await tap(page, "Sign out");
  await expect(page).toHaveURL("/sign-in");
  await expect(async () => {
    await tabs[1].evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    expect(tabs[1].url()).toContain("/sign-in");
  }).toPass();
});

test("a form asks before typed text is lost, whichever Back is pressed", async ({
  page,
  club,
  openAs,
}) => {
  await openAs(club.player, "/start");
  await page.getByRole("button", { name: "Create team" }).click();
  const name = page.getByRole("textbox", { name: "Team name" });
  await name.fill("Sunday Strollers");

  await page.evaluate(() => history.back());
  await tap(page, "Keep editing");
  await expect(name).toHaveValue("Sunday Strollers");
  await expect(page).toHaveURL("/start/create");

  await tap(page, "Back");
  await tap(page, "Discard changes");
  await expect(name).toBeHidden();
  await expect(page).toHaveURL("/start");
});
