import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { addressOf, SCREEN_FILES } from "../support/route-files";
import { furnishClub, type FurnishedClub } from "../trust/support/furnished-club";
import { shown, tap } from "./support/device";
import { expect, test } from "./support/fixtures";

const SIGNED_OUT = SCREEN_FILES.filter((file) => file.includes("(auth)"));
const SIGNED_IN = SCREEN_FILES.filter((file) => !SIGNED_OUT.includes(file));
// The signed-in screens are dealt out among these, so that axe measures both palettes.
const ROUNDS = ["light", "dark", "light", "dark"] as const;

const MAILED_SECRETS = "token=spent&key=spent";

/** What is tapped to leave each screen that has neither a Back button nor the tabs. */
const WAYS_OUT: Record<string, string[]> = {
  "/register": ["Sign in"],
  "/email-link": ["Use a password instead"],
  "/confirm": ["Open Fantamates"],
  "/continue": ["Continue", "Open Fantamates"],
  "/nowhere": ["Go to Matches"],
};

function paramsFor(file: string, { ids, code, scoredId }: FurnishedClub) {
  // Before kickoff there is nothing to rate.
  return { ...ids, code, matchId: file.endsWith("ratings.tsx") ? scoredId : ids.matchId };
}

const pathOf = (page: Page) => new URL(page.url()).pathname;

async function expectLoaded(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect(shown(page, /could not be loaded|stopped working/)).toHaveCount(0);
}

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather its results.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function goBackToTheStart(page: Page) {
  const left: string[] = [];
  while (pathOf(page) !== "/sign-in" && !(await page.getByRole("navigation").isVisible())) {
    const path = pathOf(page);
    expect(left, "Back goes round in a circle").not.toContain(path);
    left.push(path);
    for (const name of WAYS_OUT[path] ?? ["Back"]) await tap(page, name);
    await page.waitForURL(({ pathname }) => pathname !== path);
    await expectLoaded(page);
    await expect(shown(page, "Page not found")).toHaveCount(0);
  }
}

async function visitEach(page: Page, files: string[], club?: FurnishedClub) {
  for (const file of files) {
    const address = addressOf(file, club ? paramsFor(file, club) : {});
    await test.step(file, async () => {
      await page.goto(`${address}?${MAILED_SECRETS}`);
      await expectLoaded(page);
      expect(pathOf(page)).toBe(address);
      expect.soft(await seriousViolations(page)).toEqual([]);
      await goBackToTheStart(page);
    });
  }
}

test.describe.configure({ timeout: 180_000 });

// A browser only logs what its content security policy blocks. As an error, it fails the test.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    addEventListener("securitypolicyviolation", ({ violatedDirective, blockedURI }) => {
      if (location.pathname === "/health") return;
      throw new Error(`${violatedDirective} blocked ${blockedURI} on ${location.pathname}`);
    });
  }),
);

test("each way in opens by its link, is accessible and leads back", ({ page }) =>
  visitEach(page, SIGNED_OUT));

for (const [round, colorScheme] of ROUNDS.entries()) {
  const title = `each screen opens by its link, is accessible and leads back (${round + 1})`;
  test(title, async ({ page, server, openAs }) => {
    const club = await furnishClub(server);
    await page.emulateMedia({ colorScheme });
    await openAs(club.coach, "/health");
    const files = SIGNED_IN.filter((_, index) => index % ROUNDS.length === round);
    await visitEach(page, files, club);
  });
}

test("a question over a sheet is accessible, and so is the sheet afterwards", async ({
  page,
  server,
  openAs,
}) => {
  const club = await furnishClub(server);
  await openAs(club.coach, `/manage/fees/${club.ids.memberId}`);
  await page.getByRole("button", { name: /1 Oct 2026/ }).click();
  await tap(page, "Delete payment");
  await expect(page.getByRole("dialog", { name: /^Delete/ })).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await tap(page, "Cancel");
  await expect(page.getByRole("dialog").getByRole("textbox").first()).toBeVisible();
});
