import { inHours } from "../support/club";
import { expect, test } from "./support/fixtures";
import {
  button,
  callUp,
  chooseInSheet,
  FIVE,
  group,
  pick,
  saveLineup,
  shown,
} from "./support/game";

test("a manager picks five and a captain, warned of who may not play", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, player, picks } = club;
  const matchId = await club.addMatch();
  await callUp(club, matchId, picks.slice(1));
  await coach.api.setAvailability({
    teamId,
    eventId: matchId,
    memberId: picks[1]!,
    body: { answer: "out" },
  });
  await openAs(player);

  await expect(shown(page, "No lineup yet")).toBeVisible();
  await button(page, "Pick your lineup").tap();
  await expect(page.getByRole("checkbox", { name: "Samir Haddad" })).toContainText("Out");
  await button(page, "Pick a goalkeeper").tap();
  await expect(page.getByRole("checkbox")).toHaveText([/Gigi Ferri.*Not called up/]);
  await page.getByRole("radio", { name: "All" }).tap();
  await pick(page, ...FIVE);
  await expect(shown(page, "50 of 100 credits left")).toBeVisible();
  await expect(shown(page, "Ferri and Haddad are not expected to play")).toBeVisible();
  await expect(button(page, "Add a reserve")).toBeHidden();
  await page.getByRole("radio", { name: "Captain" }).tap();
  await chooseInSheet(page, "Marco Bianchi");
  await expect(shown(page, "Bianchi’s score counts ×2")).toBeVisible();
  await button(page, "Save lineup").tap();

  await expect(button(page, "Edit your lineup")).toBeVisible();
  await expect
    .poll(async () => (await player.api.getMatch({ teamId, matchId })).myLineup)
    .toMatchObject({ picks, modifier: "captain", modifierTarget: picks[4] });
});

test("on a short phone, an empty slot opens the players who can fill it", async ({
  page,
  club,
  openAs,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openAs(club.player, `/match/${await club.addMatch()}/lineup`);
  await button(page, "Pick a midfielder").first().tap();
  await chooseInSheet(page, "Tom Keller");
  await expect(group(page, "Pitch")).toContainText("Keller");

  await button(page, "Pick a midfielder").tap();
  await expect(page.getByRole("dialog")).toContainText(/Pietro Gallo.*90 of 100 credits left/);
  await expect(page.getByRole("dialog")).not.toContainText(/Tom Keller|Gigi Ferri/);
});

test("an overspend or a second goalkeeper blocks the save, and says so", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach } = club;
  for (const memberId of club.picks)
    await coach.api.updateMember({ teamId, memberId, body: { cost: 21 } });
  await coach.api.addMember({ teamId, body: { name: "Dino Sala", role: "GK" } });
  await openAs(club.player, `/match/${await club.addMatch()}/lineup`);

  await pick(page, ...FIVE);
  await expect(shown(page, "5 credits over budget")).toBeVisible();
  await expect(button(page, "Save lineup")).toBeDisabled();

  await pick(page, "Marco Bianchi", "Dino Sala");
  await expect(shown(page, "Too many goalkeepers: 2 picked, 1 allowed")).toBeVisible();
  await expect(button(page, "Save lineup")).toBeDisabled();
});

test("a returning manager saves in two taps, either way", async ({ page, club, openAs }) => {
  const { teamId, coach } = club;
  const earlier = await club.addMatch();
  await saveLineup(club, earlier);
  await club.kickOff(earlier);

  for (const shortcut of ["Same as last time", "Suggest"]) {
    const matchId = await club.addMatch();
    await openAs(coach, `/match/${matchId}/lineup`);
    await button(page, shortcut).tap();
    await button(page, "Save lineup").tap();
    await expect
      .poll(async () => (await coach.api.getMatch({ teamId, matchId })).lineupStatus)
      .toBe("saved");
  }
});

test("the open builder turns read-only at kickoff, and a save fails", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, picks } = club;
  const matchId = await club.addMatch();
  await saveLineup(club, matchId);
  await openAs(coach, `/match/${matchId}/lineup`);
  await pick(page, "Tom Keller", "Luca Rossi");
  await expect(button(page, "Save lineup")).toBeEnabled();

  await coach.api.updateEvent({ teamId, eventId: matchId, body: { startsAt: inHours(3 / 3600) } });
  await expect(page.getByRole("alert")).toHaveText(
    /Not saved — lineup locked.*Your earlier lineup stands/,
  );
  await expect(button(page, "Save lineup")).toBeDisabled();
  await expect(page.getByRole("checkbox")).toHaveCount(0);
  await expect(group(page, "Pitch").getByRole("img", { name: "Tom Keller" })).toBeVisible();
  await expect
    .poll(() => coach.attempt("saveLineup", { teamId, matchId, body: { picks, modifier: "none" } }))
    .toMatchObject({ status: 409 });
});

test("the keyboard alone filters and picks", async ({ page, club, openAs }) => {
  await openAs(club.player, `/match/${await club.addMatch()}/lineup`);
  await page.getByRole("radio", { name: "All" }).press("ArrowRight");
  await expect(page.getByRole("radio", { name: "GK" })).toBeChecked();
  await page.getByRole("checkbox", { name: "Gigi Ferri" }).press("Space");
  await button(page, "Gigi Ferri, 10").press("Enter");
  await button(page, "Remove from lineup").press("Space");
  await expect(shown(page, "0 of 5 picked")).toBeVisible();
});
