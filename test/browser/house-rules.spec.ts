import { PRESETS } from "@fantamates/domain/rules/presets";

import { expect, test } from "./support/fixtures";
import {
  button,
  callUp,
  chooseInSheet,
  FIVE,
  group,
  pick,
  rate,
  saveLineup,
  shown,
} from "./support/game";

test("League: a reserve, the keeper's counters and Captain ×1.5 show in the sum", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, picks, player } = club;
  await coach.api.updateSettings({ teamId, body: PRESETS.league });
  const matchId = await club.addMatch();
  await callUp(club, matchId, [...picks.filter((id) => id !== picks[2]), player.memberId]);

  await openAs(coach, `/match/${matchId}/lineup`);
  await button(page, "Add a reserve").tap();
  await chooseInSheet(page, "Luca Rossi");
  await pick(page, ...FIVE);
  await button(page, "Marco Bianchi, 10").tap();
  await chooseInSheet(page, "Captain");
  await button(page, "Save lineup").tap();
  await expect(page.getByText("Saved", { exact: true }).filter({ visible: true })).toBeVisible();

  await club.kickOff(matchId);
  await button(page, "Enter ratings").tap();
  await button(page, "Give the rest a 6").tap();
  await expect(shown(page, "Add the result, or the goals that Gigi Ferri conceded")).toBeVisible();
  await button(page, "Add the result").tap();
  await rate(page, "Result", "Increase Goals against", "Increase Goals against");
  await rate(page, "Gigi Ferri", /Gigi Ferri/, "Increase Penalties saved");
  await rate(page, "Samir Haddad", /Samir Haddad/, "Increase Penalties missed");
  await button(page, "Publish").tap();

  await expect(group(page, "Total")).toHaveText("Total31.0");
  await expect(group(page, "Gigi Ferri")).toContainText("Penalty saved +32 conceded −27.0");
  await expect(group(page, "Samir Haddad")).toContainText("Penalty missed −33.0");
  await expect(group(page, "Luca Rossi")).toContainText("On for Keller6.0");
  await expect(group(page, "Tom Keller")).toContainText("Did not playReplaced by Rossi");
  await expect(group(page, "Captain")).toContainText("Bianchi counts ×1.5+3.0");

  await button(page, "How scoring works").tap();
  await expect(group(page, "Clean sheet: +1")).toBeVisible();
  await expect(shown(page, "+12 if they are rated 7 or more")).toBeVisible();
  await expect(group(page, "Total")).toHaveText("Total15.0");
});

test("Kickabout: any five may be picked, and they carry over", async ({ page, club, openAs }) => {
  const { teamId, coach } = club;
  await coach.api.updateSettings({ teamId, body: PRESETS.kickabout });
  const first = await club.addMatch();
  await openAs(coach, `/match/${first}/lineup`);
  await pick(page, "Luca Rossi", ...FIVE.slice(1));
  await button(page, "Save lineup").tap();
  await expect(page.getByText("Saved", { exact: true }).filter({ visible: true })).toBeVisible();
  await club.kickOff(first, 48);

  const forgotten = await club.addMatch();
  await club.kickOff(forgotten);
  await page.goto(`/match/${forgotten}/ratings`);
  await button(page, "Give the rest a 6").tap();
  await button(page, "Publish").tap();
  await expect(group(page, "Total")).toHaveText("Total30.0");
  await expect(shown(page, "Carried over")).toBeVisible();
});

test("moving prices change the builder's costs, and a saved lineup stands", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, picks, player } = club;
  await coach.api.updateSettings({
    teamId,
    body: { budget: 50, houseRules: { movingPrices: true, anyRole: true } },
  });
  const [played, next] = [await club.addMatch(), await club.addMatch()];
  await saveLineup(club, next);
  await club.kickOff(played);
  await openAs(coach, `/match/${next}/lineup`);
  await expect(shown(page, "0 of 50 credits left")).toBeVisible();

  const ratings = [...picks, coach.memberId, player.memberId].map((memberId) => ({
    memberId,
    played: true,
    vote: picks.includes(memberId) ? 9 : 4,
  }));
  await coach.api.publishRatings({ teamId, matchId: played, body: { ratings } });
  await expect(shown(page, "Prices have moved")).toBeVisible();
  await page.getByRole("radio", { name: "MID" }).tap();
  await expect(page.getByRole("checkbox", { name: "Luca Rossi" })).toContainText("8credits");
});
