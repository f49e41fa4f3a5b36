import { expect, test } from "./support/fixtures";
import {
  button,
  callUp,
  chooseInSheet,
  FIVE,
  group,
  rate,
  saveLineup,
  shown,
} from "./support/game";

test("6.5 with a goal, an assist and a yellow is 10.0, and 20.0 as captain", async ({
  page,
  club,
  openAs,
}) => {
  const matchId = await club.addMatch();
  await callUp(club, matchId, club.picks.slice(2, 4));
  await saveLineup(club, matchId, { modifier: "captain", modifierTarget: club.picks[4] });
  await club.kickOff(matchId);
  await openAs(club.coach, `/match/${matchId}`);

  await button(page, "Enter ratings").tap();
  await button(page, "Add player").tap();
  await chooseInSheet(page, "Marco Bianchi");
  await rate(
    page,
    "Marco Bianchi",
    "6.5",
    /Marco Bianchi/,
    "Increase Goals",
    "Increase Assists",
    "Yellow",
  );
  await expect(group(page, "Marco Bianchi")).toContainText("10.0");
  await expect(shown(page, "Penalties")).toHaveCount(0);
  await expect(shown(page, "2 players still need a rating")).toBeVisible();
  await expect(button(page, "Publish")).toBeDisabled();
  await button(page, "The rest did not play").tap();
  await button(page, "Publish").tap();

  await expect(group(page, "Captain")).toContainText("+10.0");
  await expect(group(page, "Marco Bianchi")).toHaveText(/6\.5Goal \+3Assist \+1Yellow −0\.510\.0$/);
  await expect(group(page, "Total")).toHaveText("Total20.0");

  await openAs(club.player, `/match/${matchId}`);
  await page.getByRole("tab", { name: "Everyone" }).tap();
  await page.getByRole("button", { name: /Carla Conti.*20\.0/ }).tap();
  await expect(
    page.getByRole("dialog").getByRole("img", { name: "Marco Bianchi, 20.0, Captain" }),
  ).toBeVisible();
});

test("a gamble on a 6 loses 3, until a correction makes it a 7", async ({ page, club, openAs }) => {
  const matchId = await club.addMatch();
  await callUp(club, matchId);
  await saveLineup(club, matchId, { modifier: "gamble", modifierTarget: club.picks[0] });
  await club.kickOff(matchId);
  await page.setViewportSize({ width: 320, height: 640 });
  await openAs(club.coach, `/match/${matchId}/ratings`);

  const target = await group(page, "Gigi Ferri").getByRole("button", { name: "6.5" }).boundingBox();
  expect(target!.width).toBeGreaterThanOrEqual(44);

  await button(page, "Give the rest a 6").tap();
  await button(page, "Publish").tap();
  await expect(group(page, "Gamble")).toContainText("Ferri was rated 6 and needed 7−3.0");
  await expect(group(page, "Total")).toHaveText("Total27.0");

  await button(page, "Correct ratings").tap();
  await rate(page, "Gigi Ferri", "7");
  await button(page, "Publish correction").tap();
  await expect(group(page, "Total")).toHaveText("Total36.0");
});

test("30.0 and 25.5 make 55.5 from 2 matches on the leaderboard", async ({
  page,
  club,
  openAs,
}) => {
  async function openRatings() {
    const matchId = await club.addMatch();
    await callUp(club, matchId);
    await saveLineup(club, matchId);
    await club.kickOff(matchId);
    await openAs(club.coach, `/match/${matchId}/ratings`);
  }

  await openRatings();
  await button(page, "Give the rest a 6").tap();
  await button(page, "Publish").tap();
  await expect(group(page, "Total")).toHaveText("Total30.0");

  await openRatings();
  await rate(page, "Samir Haddad", "7.5");
  await rate(page, "Gigi Ferri", /Gigi Ferri/, "Did not play");
  await button(page, "Give the rest a 6").tap();
  await button(page, "Publish").tap();
  await expect(group(page, "Total")).toHaveText("Total25.5");

  await button(page, "Back").tap();
  await page.getByRole("tab", { name: "Leaderboard" }).tap();
  await expect(page.getByRole("button", { name: /Carla Conti.*2 matches/ })).toContainText("55.5");
});

test("14 votes and publishing take 15 taps", async ({ page, club, openAs }) => {
  const { teamId, coach } = club;
  const more = ["Aldo", "Beppe", "Ciro", "Dino", "Enzo", "Fabio", "Gino"];
  for (const name of more) await coach.api.addMember({ teamId, body: { name } });
  const matchId = await club.addMatch();
  await club.kickOff(matchId);
  // Tall enough for every card, since scrolling is not what is counted.
  await page.setViewportSize({ width: 390, height: 2200 });
  await openAs(coach, `/match/${matchId}/ratings`);
  await expect(page.getByText("Did not play", { exact: true })).toHaveCount(14);

  const names = [...FIVE, ...more, "Carla Conti", "Luca Rossi"];
  const votes = names.map((_, index) => 5.5 + (index % 5) / 2);
  for (const [index, name] of names.entries()) await rate(page, name, String(votes[index]));
  await button(page, "Publish").tap();

  await expect(shown(page, "Your points")).toBeVisible();
  const { ratings, people } = await coach.api.getMatch({ teamId, matchId });
  const idOf = (name: string) => people.find((person) => person.name === name)?.id;
  expect(
    names.map((name) => ratings.find(({ memberId }) => memberId === idOf(name))?.vote),
  ).toEqual(votes);
});

test("a draft never overwrites ratings published meanwhile without asking", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, picks } = club;
  const matchId = await club.addMatch();
  await callUp(club, matchId);
  await saveLineup(club, matchId);
  await club.kickOff(matchId);
  await openAs(coach, `/match/${matchId}/ratings`);
  await button(page, "Give the rest a 6").tap();

  const ratings = picks.map((memberId, index) => ({ memberId, played: true, vote: index ? 6 : 9 }));
  await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
  await expect(group(page, "Gigi Ferri")).toHaveText([/6\.0$/, /9\.0$/]);
  await button(page, "Go on with my draft").tap();
  await button(page, "Publish correction").tap();
  await expect(group(page, "Total")).toHaveText("Total30.0");
});

test("more goals than the result holds are pointed out", async ({ page, club, openAs }) => {
  const matchId = await club.addMatch();
  await club.kickOff(matchId);
  await openAs(club.coach, `/match/${matchId}/ratings`);
  await button(page, "Add the result").tap();
  await rate(page, "Gigi Ferri", "7", /Gigi Ferri/, "Increase Goals");
  await expect(shown(page, "more goals than the result")).toBeVisible();

  await rate(page, "Result", "Increase Goals for");
  await expect(shown(page, "more goals than the result")).toBeHidden();
});
