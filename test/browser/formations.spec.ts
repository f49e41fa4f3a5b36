import type { Page } from "@playwright/test";

import type { Club } from "../support/club";
import { expect, test } from "./support/fixtures";

const pitchOf = (page: Page) => page.getByRole("group", { name: "The formation on the pitch" });

async function callUpSix({ teamId, coach, player, picks, addMatch }: Club) {
  const match = { teamId, matchId: await addMatch() };
  await coach.api.setCallups({ ...match, body: { memberIds: [...picks, player.memberId] } });
  async function stored() {
    const { players, formations } = await coach.api.listFormations(match);
    const firstName = (memberId: string) =>
      players.find(({ id }) => id === memberId)?.name.split(" ")[0];
    return formations.map(
      ({ name, items }) =>
        `${name}: ${items.map((item) => `${firstName(item.memberId)} ${item.position}`).join(", ")}`,
    );
  }
  return { address: `/match/${match.matchId}/formations`, stored };
}

async function save(page: Page) {
  await page.getByRole("button", { name: "Save formation" }).click();
  const reason = await page.getByText("No changes to save").boundingBox();
  const toast = await page.getByText("Formation saved").locator("..").boundingBox();
  expect(toast!.y + toast!.height).toBeLessThan(reason!.y);
}

/** The points that a drag passes on its way from one player's handle to another's. */
async function pathBetween(page: Page, ...names: [string, string]) {
  const list = page.getByRole("group", { name: "Players in order" });
  await list.evaluate((element) => element.scrollIntoView());
  const [from, to] = await Promise.all(
    names.map((name) => page.getByLabel(`Drag ${name}`).boundingBox()),
  );
  return Array.from({ length: 21 }, (_, step) => ({
    x: from!.x + from!.width / 2,
    y: from!.y + from!.height / 2 + ((to!.y - from!.y) * step) / 20,
  }));
}

test("players are dragged into order, by mouse and by finger", async ({
  page,
  context,
  club,
  openAs,
}) => {
  const { address, stored } = await callUpSix(club);
  await openAs(club.coach, address);

  for (const [step, { x, y }] of (
    await pathBetween(page, "Tom Keller", "Samir Haddad")
  ).entries()) {
    await page.mouse.move(x, y);
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await expect(pitchOf(page).getByRole("button", { name: "Tom Keller, Defence" })).toBeAttached();
  await expect(page.getByText("1 too many")).toBeVisible();

  const finger = await context.newCDPSession(page);
  for (const [step, point] of (await pathBetween(page, "Luca Rossi", "Marco Bianchi")).entries()) {
    await finger.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [point],
    });
  }
  await finger.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(pitchOf(page).getByRole("button", { name: "Luca Rossi, Attack" })).toBeAttached();

  await save(page);
  expect(await stored()).toEqual([
    "Plan A: Gigi GK, Tom DEF, Samir DEF, Pietro MID, Marco FWD, Luca FWD",
  ]);
});

test("several named formations are made without dragging", async ({ page, club, openAs }) => {
  const { address, stored } = await callUpSix(club);
  await openAs(club.coach, address);
  await save(page);

  await page.getByRole("button", { name: "New formation" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Box");
  await page.getByRole("radio", { name: "2-2" }).click();
  await pitchOf(page).getByRole("button", { name: "Marco Bianchi" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Tom Keller" }).click();

  await page.getByRole("button", { name: "Plan A" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await save(page);
  expect(await stored()).toEqual([
    "Plan A: Gigi GK, Samir DEF, Luca MID, Pietro MID, Marco FWD, Tom SUB",
    "Box: Gigi GK, Samir DEF, Luca DEF, Tom FWD, Pietro FWD, Marco SUB",
  ]);
});
