import type { Page } from "@playwright/test";

import { PASSWORD } from "../../support/club";
import { expect } from "./fixtures";

/** All that the page's origin has stored, as one text. */
export const storedOn = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Screens beneath the one in front stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const tap = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).last().click();

export async function signInByTapping(page: Page, { email }: { email: string }) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(PASSWORD);
  await tap(page, "Sign in");
}

/** Waits until the device holds the app and what is fetched ahead, and then takes the signal away. */
export async function arriveAtThePitch(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 30_000 })
    .toBe("activated");
  await expect.poll(() => storedOn(page), { timeout: 30_000 }).toContain("listMembers");
  await page.context().setOffline(true);
}
