import { tap } from "./support/device";
import { expect, test } from "./support/fixtures";

test("the keyboard stays on the open tab, and the browser's Back closes what lies over it", async ({
  page,
  club,
  openAs,
}) => {
  await openAs(club.player);
  await page.getByRole("tab", { name: "Profile" }).click();
  const switcher = page.getByRole("button", { name: /ASD Aurora/ });
  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
  await switcher.press("Shift+Tab");
  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);

  async function expectBackToClose(address: string) {
    await expect(page.getByRole("dialog")).toBeVisible();
    // `page.goBack` would wait for a navigation that never ends.
    const browser = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
    await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1]!.id });
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page).toHaveURL(address);
  }

  await switcher.click();
  await expectBackToClose("/profile");
  await tap(page, "Your teams");
  await tap(page, "Leave ASD Aurora");
  await expectBackToClose("/team");
  await page.goBack();
  await expect(page).toHaveURL("/profile");
});
