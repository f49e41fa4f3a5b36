import type { Locator, Page } from "@playwright/test";

import { createEmptyClub, inHours, PASSWORD, signUp } from "../support/club";
import { expect, test } from "./support/fixtures";

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test("creating a team makes its creator admin, and shows the invite code", async ({
  page,
  server,
  openAs,
}) => {
  const coach = await signUp(server);
  await openAs(coach);
  await button(page, "Create team").click();
  await page.getByLabel("Team name").fill("Thursday Fives");
  await page.getByRole("radio", { name: "5-a-side" }).click();
  await button(page, /^Create team$/).click();

  await expect(page.getByRole("tab", { name: "Manage" })).toBeVisible();
  const { team } = (await coach.api.getMe()).memberships[0]!;
  expect(team).toMatchObject({ format: 5, timeZone: "America/Los_Angeles" });
  expect(team.inviteCode).toHaveLength(6);
  await expect(shown(page, team.inviteCode!)).toBeVisible();
});

test("a wrong code is not found, and the right one makes a midfielder at 10", async ({
  page,
  server,
  club,
  openAs,
}) => {
  await openAs(await signUp(server));
  await button(page, "Join with code").click();
  await page.getByLabel("Invite code").fill("OOOOOO");
  await button(page, "Join team").click();
  await expect(page.getByRole("alert")).toHaveText("Code not found");

  await page.getByLabel("Invite code").fill(club.code.toLowerCase());
  await button(page, "Join team").click();
  await expect(heading(page, "Matches")).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(shown(page, "MID")).toBeVisible();
  await expect(shown(page, "10 credits")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Manage" })).toBeHidden();
});

test("a newcomer goes from the invite link to a saved lineup in five taps", async ({
  page,
  club,
}) => {
  await club.addMatch();
  await page.goto(`/join/${club.code}`);
  await expect(shown(page, "You are invited to ASD Aurora")).toBeVisible();
  await page.reload();
  await page.getByLabel("Your name").fill("Enzo Riva");
  await page.getByLabel("Email", { exact: true }).fill(`enzo.${club.teamId}@example.com`);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);

  for (const name of ["Create account", "Join team", "Pick your lineup", "Suggest", "Save lineup"])
    await button(page, name).click();
  await expect(shown(page, "Lineup saved")).toBeVisible();
});

test("regenerating the code ends the old link", async ({
  page,
  context,
  server,
  club,
  openAs,
  newDevice,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openAs(club.coach, "/manage/invite");
  await button(page, "Regenerate code").click();
  await button(page.getByRole("dialog"), "Regenerate code").click();
  await expect(shown(page, "The new code is ready")).toBeVisible();
  await button(page, "Copy link").click();
  await expect(shown(page, "Copied")).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const phone = await newDevice();
  await openAs(await signUp(server), `/join/${club.code}`, phone);
  await expect(heading(phone, "Code not found")).toBeVisible();
  await phone.goto(link);
  await expect(heading(phone, "ASD Aurora")).toBeVisible();
});

test("the switcher shows one team at a time, and remembers which", async ({
  page,
  server,
  club,
  openAs,
}) => {
  await club.addMatch();
  const other = await createEmptyClub(server, "Old Boys");
  const body = { type: "match", startsAt: inHours(48), opponent: "Bar Sport" } as const;
  await other.coach.api.createEvent({ teamId: other.teamId, body });
  await club.coach.api.joinTeam({ body: { code: other.code } });

  await openAs(club.coach);
  await expect(shown(page, "vs Real Navigli")).toBeVisible();
  await page.getByRole("tab", { name: "Manage" }).click();
  await expect(heading(page, "Manage")).toBeVisible();
  await button(page, "Switch team").click();
  await button(page, "Old Boys").click();
  await expect(shown(page, "vs Bar Sport")).toBeVisible();
  await expect(page.getByText("Real Navigli")).toHaveCount(0);
  await expect(page.getByRole("tab", { name: "Manage" })).toBeHidden();
  await page.reload();
  await expect(shown(page, "vs Bar Sport")).toBeVisible();
});

test("a member leaves", async ({ page, club, openAs }) => {
  await openAs(club.player, "/team");
  await button(page, "Leave ASD Aurora").click();
  await button(page, "Leave team").click();
  await expect(heading(page, "Find your team")).toBeVisible();
});

test("the last admin cannot leave, but can delete the team", async ({ page, club, openAs }) => {
  await openAs(club.coach, "/team");
  await button(page, "Leave ASD Aurora").click();
  await button(page, "Leave team").click();
  await expect(page.getByRole("alert")).toContainText("You are the only admin of ASD Aurora");

  await button(page, "Delete team").click();
  await page.getByLabel("Team name").fill("asd aurora");
  await button(page, "Delete team for everyone").click();
  await expect(heading(page, "Find your team")).toBeVisible();
  expect((await club.player.api.getMe()).memberships).toEqual([]);
});

test("Get ready leads a new 11-a-side admin to a saved lineup", async ({
  page,
  server,
  openAs,
}) => {
  const coach = await signUp(server);
  const { team } = await coach.api.createTeam({
    body: { name: "ASD Aurora", format: 11, season: "2026/27", timeZone: "Europe/Rome" },
  });
  for (const name of ["Ada", "Bea", "Cleo", "Dora", "Eva", "Fay", "Gia", "Hana", "Ida"])
    await coach.api.addMember({ teamId: team.id, body: { name } });
  const choose = (name: string, option: string) =>
    page
      .getByRole("radiogroup", { name, exact: true })
      .getByRole("radio", { name: option })
      .click();

  await openAs(coach);
  await button(page, /Add players.*1 player/).click();
  for (const [name, role] of [
    ["Yara", "FWD"],
    ["Zoe", "FWD"],
    ["Vera", "GK"],
  ] as const) {
    await page.getByLabel("Name", { exact: true }).fill(name);
    await choose("Role", role);
    await button(page, /^Add player$/).click();
    await expect(shown(page, name)).toBeVisible();
  }
  await button(page, /^Done$/).click();

  await button(page, /Set roles.*4 defenders/).click();
  for (const name of ["Ada", "Bea", "Cleo", "Dora"]) await choose(name, "DEF");
  await button(page, "Save roles").click();

  await button(page, /Set prices.*costs 110/).click();
  await button(page, "Suggest prices").click();
  await choose("Anna Verdi", "5 stars");
  await choose("Eva", "1 star");
  await button(page, "See the prices").click();
  await button(page, "Decrease Eva").click();
  await expect(page.getByRole("group", { name: "Eva" })).toHaveText("3");
  await button(page, "Save prices").click();

  await button(page, "Choose the rules").click();
  await button(page, "League").click();
  await expect(button(page, "Choose the rules")).toContainText("League");

  await button(page, /Add a match.*kickoff/).click();
  await page.getByLabel("Date", { exact: true }).fill(inHours(96).slice(0, 10));
  await page.getByLabel("Kickoff", { exact: true }).fill("15:00");
  await button(page, /^Save$/).click();

  await expect(button(page, "Pick your lineup")).toBeVisible();
  await expect(heading(page, "Get ready")).toBeHidden();
  await expect(button(page, "Invite teammates")).toContainText("Nobody has joined yet");
  for (const name of ["Pick your lineup", "Suggest", "Save lineup"])
    await button(page, name).click();
  await expect(shown(page, "Lineup saved")).toBeVisible();
});

test("an admin edits, removes and restores a member", async ({ page, club, openAs }) => {
  await openAs(club.coach, "/manage/roster");
  await button(page, "Luca Rossi").click();
  await page.getByRole("radio", { name: "FWD" }).click();
  await page.getByRole("switch", { name: "Admin" }).click();
  await page.getByLabel("Cost").fill("51");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter 50 or less.");
  await page.getByLabel("Cost").fill("22");
  await button(page, "Save").click();

  await button(page, /Luca Rossi.*FWD.*Admin.*22/).click();
  await button(page, "Remove from team").click();
  await button(page.getByRole("dialog"), "Remove").click();
  await expect(button(page, "Restore to team")).toBeVisible();
  expect((await club.player.api.getMe()).memberships).toEqual([]);
  await button(page, "Restore to team").click();
  await expect(page.getByLabel("Cost")).toHaveValue("22");
  await expect(page.getByRole("switch", { name: "Admin" })).not.toBeChecked();
});

test("an admin steps down once there is another", async ({ page, club, openAs }) => {
  const { coach, player, teamId } = club;
  await openAs(coach, `/manage/roster/${coach.memberId}`);
  await page.getByRole("switch", { name: "Admin" }).click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("You are the only admin");

  await coach.api.updateMember({ teamId, memberId: player.memberId, body: { isAdmin: true } });
  await button(page, "Save").click();
  await expect(heading(page, "Matches")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Manage" })).toBeHidden();
});

test("locked settings reopen with a transfer window, once the unrated match is out of the way", async ({
  page,
  club,
  openAs,
}) => {
  const { coach, teamId, picks } = club;
  const matchId = await club.addMatch(inHours(-200));
  const ratings = [{ memberId: picks[0]!, played: true, vote: 6 }];
  await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
  await club.addMatch(inHours(-20), "Bar Sport");

  await openAs(coach, "/manage/settings");
  await expect(shown(page, "Locked at kickoff")).toBeVisible();
  await expect(button(page, "Increase Budget")).toBeHidden();
  await button(page, "Open a transfer window").click();
  await expect(button(page, "Open the window")).toBeDisabled();
  await button(page, "Cancel match").click();
  await button(page.getByRole("dialog", { name: "Cancel this match?" }), "Cancel match").click();
  await button(page, "Open the window").click();

  await page.getByRole("radio", { name: "League" }).click();
  await page.getByRole("switch", { name: "Reserves" }).click();
  await button(page, "Increase Lineup size").click();
  await expect(shown(page, "The slots add up to 5, but the lineup size is 6.")).toBeVisible();
  await button(page, "Increase Defenders").click();
  await button(page, /^Yellow card/).click();
  await page.getByLabel("Value").fill("-0,3");
  await button(page, "Done").click();
  await button(page, "Save settings").click();

  await expect(shown(page, "Settings saved")).toBeVisible();
  expect((await coach.api.getMe()).memberships[0]?.team).toMatchObject({
    lineupSize: 6,
    scoring: { yellow: -0.3, penaltySaved: 3 },
    modifiers: { captainMultiplier: 1.5 },
    houseRules: { carryOver: true, reserves: false },
  });
});

test("a new season leaves the old one readable, with its champion", async ({
  page,
  club,
  openAs,
}) => {
  const { coach, player, teamId, picks } = club;
  const matchId = await club.addMatch();
  await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  await club.kickOff(matchId);
  const ratings = picks.map((memberId) => ({ memberId, played: true, vote: 6.5 }));
  await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
  await club.addMatch(inHours(48), "Bar Sport");

  await openAs(coach, "/seasons");
  await button(page, "Start a new season").click();
  await expect(shown(page, "1 coming event moves over")).toBeVisible();
  await button(page, "Start season").click();
  await button(page.getByRole("dialog", { name: "End 2026/27?" }), "Start season").click();
  await expect(shown(page, "vs Bar Sport")).toBeVisible();

  await button(page, "ASD Aurora · 2027/28").click();
  await button(page, "Seasons").click();
  await button(page, "Champion: Luca Rossi").click();
  await expect(
    page.getByRole("status").filter({ hasText: "2026/27, a past season" }),
  ).toBeVisible();
  await expect(button(page, /Luca Rossi.*32\.5/).first()).toBeVisible();
  await button(page, "Back to 2027/28").click();
  await expect(heading(page, "No points yet")).toBeVisible();
});
