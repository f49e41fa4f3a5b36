import { nextConfirmation } from "../support/account-mail";
import { createEmptyClub } from "../support/club";
import { expect, test } from "./support/fixtures";

test("a call-up shows on the bell at once, and opens the match, to read its note and answer", async ({
  page,
  club,
  openAs,
}) => {
  const { teamId, coach, player } = club;
  const matchId = await club.addMatch();
  await coach.api.updateEvent({ teamId, eventId: matchId, body: { note: "Bring the white kit" } });
  await openAs(player);
  await expect(page.getByRole("button", { name: "Inbox", exact: true })).toBeVisible();

  await coach.api.setCallups({ teamId, matchId, body: { memberIds: [player.memberId] } });
  await page.getByRole("button", { name: "Inbox, 1 unread" }).tap();
  await page.getByRole("button", { name: /You are called up/ }).tap();

  await expect(page).toHaveURL(`/match/${matchId}`);
  await expect.poll(async () => (await player.api.listNotifications()).unread).toBe(0);
  await expect(page.getByText("Bring the white kit")).toBeVisible();

  await page.getByRole("button", { name: /^Out/ }).tap();
  await page.getByRole("button", { name: /reason/ }).tap();
  await page.getByRole("textbox").fill("Sore ankle");
  await page.getByRole("button", { name: "Save", exact: true }).tap();
  await expect(page.getByRole("button", { name: /reason.*Sore ankle/ })).toBeVisible();
});

test("a mail's link unsubscribes without signing in, and Reminders turns one kind back on", async ({
  page,
  club,
  server,
  openAs,
}) => {
  const { teamId, coach, player } = club;
  const { token } = await nextConfirmation(server.mailbox, player.email);
  await player.api.confirmEmail({ body: { token } });
  await coach.api.setCallups({
    teamId,
    matchId: await club.addMatch(),
    body: { memberIds: [player.memberId] },
  });
  const { text } = await server.mailbox.nextTo(player.email, /called up/);

  await page.goto(/\S+unsubscribe\S+/.exec(text!)![0]);
  await page.getByRole("button", { name: "Unsubscribe" }).tap();
  await expect(page.getByText("You are unsubscribed")).toBeVisible();

  await openAs(player, "/reminders");
  await page.getByRole("switch", { name: "Changes of plan", checked: false }).tap();
  await expect(page.getByRole("switch", { checked: true })).toHaveAccessibleName("Changes of plan");
});

test("news of another team shows on the switcher, and not on the bell", async ({
  page,
  club,
  server,
  openAs,
}) => {
  const { player } = club;
  await openAs(player);
  const switcher = page.getByRole("button", { name: /Switch team/ });
  await expect(switcher).toContainText("ASD Aurora");

  const { teamId, code, coach, addMatch } = await createEmptyClub(server, "Thursday Five");
  const { member } = await player.api.joinTeam({ body: { code } });
  await coach.api.setCallups({
    teamId,
    matchId: await addMatch(),
    body: { memberIds: [member.id] },
  });
  await expect(switcher).toHaveAccessibleName(/Another team has news/);
  await expect(page.getByRole("button", { name: "Inbox", exact: true })).toBeVisible();
  await switcher.tap();
  await page.getByRole("button", { name: /Thursday Five.*1 unread/ }).tap();

  await expect(page.getByRole("button", { name: "Inbox, 1 unread" })).toBeVisible();
  await expect(switcher).not.toHaveAccessibleName(/news/);
});
