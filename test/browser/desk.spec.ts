import type { Page } from "@playwright/test";

import { inHours, joinClub } from "../support/club";
import { deskOf, inDays } from "../support/desk";
import { expect, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function saveSheet(page: Page, fields: Record<string, string>) {
  const sheet = page.getByRole("dialog");
  for (const [label, text] of Object.entries(fields))
    await sheet.getByLabel(label, { exact: true }).fill(text);
  await sheet.getByRole("button", { name: "Save" }).click();
}

test("Manage leads to the next match's call-up and formations, the last one's ratings and a new event", async ({
  page,
  club,
  openAs,
}) => {
  const [last, next] = await Promise.all([-2, 300, 500].map((h) => club.addMatch(inHours(h))));
  await openAs(club.coach, "/manage");
  for (const [name, address] of [
    [/^Call-up/, `/match/${next}/callups`],
    [/^Trial formations/, `/match/${next}/formations`],
    [/^Ratings/, `/match/${last}/ratings`],
    ["Add event", "/event/new"],
  ] as const) {
    await button(page, name).click();
    await expect(page).toHaveURL(address);
    await button(page, "Back").click();
  }
});

test("with 50.00 due, 20.00 shows partial and 30.00 more shows paid", async ({
  page,
  club,
  openAs,
}) => {
  await openAs(club.coach, "/manage");
  await button(page, "Fees").click();
  await button(page, "Set the team’s fee").click();
  await saveSheet(page, { "Amount due": "50" });
  await expect(button(page, /Luca Rossi/)).toContainText("Unpaid");
  await button(page, /Luca Rossi/).click();

  await button(page, "Add payment").click();
  await saveSheet(page, { Amount: "-20" });
  await expect(shown(page, "An amount cannot be negative.")).toBeVisible();
  await saveSheet(page, { Amount: "20,00" });
  await expect(shown(page, "Partial")).toBeVisible();

  await button(page, "Add payment").click();
  await saveSheet(page, { Amount: "30.00" });
  await expect(shown(page, "Paid")).toBeVisible();

  await button(page, "Back").click();
  await expect(page.getByRole("group", { name: "Collected: €50.00" })).toBeVisible();
  await page.getByRole("radio", { name: "Still owe (6)" }).click();
  await expect(button(page, /Luca Rossi/)).toBeHidden();
});

test("a payment whose reply is lost is recorded once when saved again", async ({
  page,
  club,
  openAs,
}) => {
  const {
    teamId,
    coach,
    player: { memberId },
  } = club;
  await deskOf(club).charge(memberId, "50.00");
  await openAs(coach, `/manage/fees/${memberId}`);
  await page.route(/\/fee\/payments/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await button(page, "Add payment").click();
  await saveSheet(page, { Amount: "20.00" });
  await expect(shown(page, /needs a connection/)).toBeVisible();
  await saveSheet(page, {});
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await coach.api.getFee({ teamId, memberId })).payments).toMatchObject([
    { amount: "20.00" },
  ]);
});

test("last season's debt is reached from Manage and paid in its own season", async ({
  page,
  club,
  openAs,
}) => {
  const {
    team,
    teamId,
    coach,
    player: { memberId },
  } = club;
  await deskOf(club).charge(memberId, "86.40");
  await coach.api.startSeason({ teamId, body: { label: "2027/28" } });
  await openAs(coach, "/manage");

  await button(page, "See who owes").click();
  await button(page, /Luca Rossi.*€86.40 in arrears/).click();
  await button(page, /Fee 2026\/27/).click();
  await button(page, "Add payment").click();
  await saveSheet(page, {});
  await expect(shown(page, "Paid")).toBeVisible();
  expect((await coach.api.listFees({ teamId, query: { seasonId: team.seasonId } })).collected).toBe(
    "86.40",
  );
});

test("a check expiring in 10 days is highlighted for admins, and hidden from other players", async ({
  page,
  club,
  server,
  openAs,
  newDevice,
}) => {
  await openAs(club.coach, "/manage");
  await button(page, "Medical checks").click();
  await button(page, /Luca Rossi/).click();
  await button(page, "Add check").click();
  await saveSheet(page, { "Date of the check": inDays(-300), "Expires on": inDays(-301) });
  await expect(shown(page, /cannot expire before/)).toBeVisible();
  await saveSheet(page, { "Expires on": inDays(10) });
  await expect(page.getByRole("dialog")).toBeHidden();
  await button(page, "Back").click();
  await expect(button(page, /Expiring|Missing/).first()).toContainText(/Luca Rossi.*Expiring/);

  const other = await newDevice();
  await openAs(
    await joinClub(server, club.code, "Enzo Riva"),
    `/player/${club.player.memberId}`,
    other,
  );
  await expect(other.getByRole("group", { name: "Trainings: 0/0" })).toBeVisible();
  await expect(shown(other, /Medical|Expir/)).toBeHidden();
  await other.goto(`/manage/medical/${club.player.memberId}`);
  await expect(shown(other, /Only an admin/)).toBeVisible();
  await expect(shown(other, /Expir/)).toBeHidden();
});

test.describe("in Rome at half past midnight", () => {
  test.use({ timezoneId: "Europe/Rome" });

  test("an expiry is the day that was picked, for the coach and the player", async ({
    page,
    club,
    openAs,
    newDevice,
  }) => {
    const { teamId, coach, player } = club;
    await page.clock.setSystemTime("2027-01-09T00:30:00+01:00");
    await openAs(coach, `/manage/medical/${player.memberId}`);
    await button(page, "Add check").click();
    await saveSheet(page, { "Date of the check": "2026-08-21", "Expires on": "2027-02-21" });
    await expect(shown(page, "Valid until 21 Feb 2027")).toBeVisible();
    expect((await coach.api.getMedical({ teamId, memberId: player.memberId })).expiresOn).toBe(
      "2027-02-21",
    );

    const own = await newDevice();
    await openAs(player, "/profile", own);
    await expect(button(own, /Medical check/)).toContainText("21 Feb 2027");
  });
});
