import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

/** The text that the new tab carries. Its request is answered here and never leaves the machine. */
async function sendOnWhatsApp(page: Page) {
  await page.context().route("https://wa.me/**", (route) => route.fulfill({ body: "" }));
  const opened = page
    .context()
    .waitForEvent("request", (request) => request.url().includes("wa.me"));
  await page.getByRole("button", { name: "Send on WhatsApp" }).click();
  return new URL((await opened).url()).searchParams.get("text");
}

test("three players are ticked, and Share sends their names", async ({ page, club, openAs }) => {
  const { teamId, coach, player } = club;
  const { id } = await coach.api.createEvent({
    teamId,
    body: {
      type: "match",
      startsAt: "2100-01-10T13:30:00Z",
      opponent: "Dog & Duck",
      place: "Pitch #3",
    },
  });
  await openAs(coach, `/event/${id}`);
  await page.getByRole("button", { name: /^Call players up/ }).click();
  for (const name of ["Luca Rossi", "Gigi Ferri", "Marco Bianchi"])
    await page.getByRole("checkbox", { name }).click();
  await page.getByLabel("Meeting time").fill("13:15");
  await page.getByRole("button", { name: "Share" }).click();

  expect(await sendOnWhatsApp(page)).toBe(
    "ASD Aurora – Call-up vs Dog & Duck, Sunday 10 January kick-off 14:30, meet 13:15 at Pitch #3:\n" +
      "1. Gigi Ferri\n2. Luca Rossi\n3. Marco Bianchi",
  );
  expect((await player.api.listEvents({ teamId })).events).toMatchObject([
    { calledUp: true, meetAt: "2100-01-10T12:15:00.000Z" },
  ]);
});

test("those who are in are called up and shared in three taps, or copied without a share sheet", async ({
  page,
  context,
  club,
  openAs,
}) => {
  const { teamId, coach, picks } = club;
  const eventId = await club.addMatch();
  for (const memberId of picks.slice(0, 2))
    await coach.api.setAvailability({ teamId, eventId, memberId, body: { answer: "in" } });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "share"));
  await openAs(coach, `/match/${eventId}/callups`);

  await page.getByRole("button", { name: "Everyone who is in" }).click();
  await page.getByRole("button", { name: "Share" }).click();
  const text = await sendOnWhatsApp(page);
  expect(text).toMatch(/:\n1\. Gigi Ferri\n2\. Samir Haddad$/);

  await page.bringToFront();
  await page.getByRole("button", { name: "Other apps" }).click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
});

test("a tick in a list of 30 stays on its own row through scrolling", async ({
  page,
  club,
  openAs,
}) => {
  for (let shirt = 10; shirt < 33; shirt++)
    await club.coach.api.addMember({
      teamId: club.teamId,
      body: { name: `Winger ${shirt}`, role: "FWD" },
    });
  await openAs(club.coach, `/match/${await club.addMatch()}/callups`);
  const ticked = page.getByRole("checkbox", { checked: true });

  await page.getByRole("checkbox", { name: "Samir Haddad" }).click();
  await expect(ticked).toHaveAccessibleName("Samir Haddad");
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole("checkbox", { name: "Winger 31" })).toBeInViewport();
  await expect(ticked.filter({ hasText: "Winger" })).toHaveCount(0);
  await page.mouse.wheel(0, -3000);
  await expect(ticked).toBeInViewport();
  await expect(ticked).toHaveAccessibleName("Samir Haddad");
});
