import type { BodyInput } from "@fantamates/domain/contract/calls";
import type { Page } from "@playwright/test";

import type { Club } from "../../support/club";

/** The names of a club's `picks`, in the same order. */
export const FIVE = ["Gigi Ferri", "Samir Haddad", "Tom Keller", "Pietro Gallo", "Marco Bianchi"];

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
export const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

export async function pick(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("checkbox", { name }).tap();
}

export async function chooseInSheet(page: Page, name: string) {
  await page.getByRole("dialog").getByRole("button", { name }).tap();
}

/** Taps buttons on one player's card in Ratings Entry. */
export async function rate(page: Page, player: string, ...names: (string | RegExp)[]) {
  for (const name of names)
    await group(page, player).getByRole("button", { name, exact: true }).tap();
}

export async function saveLineup(
  club: Club,
  matchId: string,
  more: Partial<BodyInput<"saveLineup">> = {},
) {
  const { coach, teamId, picks } = club;
  await coach.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none", ...more } });
}

export async function callUp({ coach, teamId, picks }: Club, matchId: string, memberIds = picks) {
  await coach.api.setCallups({ teamId, matchId, body: { memberIds } });
}
