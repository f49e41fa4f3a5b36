import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import {
  newAddress,
  nextAddressCode,
  nextConfirmation,
  nextMagicLink,
} from "../support/account-mail";
import { PASSWORD, signUp } from "../support/club";
import { expect, test } from "./support/fixtures";

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const tap = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test("register with a slip in the address, correct it, confirm it elsewhere, and later change it", async ({
  page,
  server,
  newDevice,
}) => {
  const [slip, email] = [newAddress(), newAddress()];
  await page.goto("/account");
  await tap(page, "Create an account");
  await field(page, "Your name").fill("Anna Verdi");
  await field(page, "Email").fill(slip);
  await field(page, "Password").fill("short");
  await tap(page, "Create account");
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await tap(page, "Create account");

  await tap(page, /Not confirmed yet/);
  await field(page, "Email").fill(email);
  await tap(page, "Correct the address");

  const laptop = await newDevice();
  await laptop.goto((await nextConfirmation(server.mailbox, email)).url.href);
  await field(laptop, "Password").fill(PASSWORD);
  await tap(laptop, "Confirm and sign in");
  await expect(heading(laptop, "Address confirmed")).toBeVisible();

  await page.goto("/account");
  const next = newAddress();
  await tap(page, /Confirmed$/);
  await field(page, "New email").fill(next);
  await field(page, "Password").fill(PASSWORD);
  await tap(page, "Send the code");
  await field(page, "Code from the email").fill(await nextAddressCode(server.mailbox, next));
  await tap(page, "Change the address");
  await expect(page.getByRole("button", { name: `${next} Confirmed` })).toBeVisible();
});

test("sign in with the address as typed, then sign out everywhere", async ({ page, club }) => {
  const { email, user, attempt } = club.player;
  await page.goto("/");
  await field(page, "Email").fill(` ${email.toUpperCase()} `);
  await field(page, "Password").fill("not my password");
  await tap(page, "Sign in");
  await expect(page.getByText("Wrong email or password.")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await expect(heading(page, "Matches")).toBeVisible();

  await page.goto("/account");
  await tap(page, /^Sign out everywhere/);
  await tap(page, "Sign out everywhere");
  await expect(heading(page, "Sign in")).toBeVisible();
  expect(await stored(page)).not.toContain(user.id);
  expect((await attempt("getMe")).status).toBe(401);
});

test("a link that a mail scanner loaded twice still signs in, and offers a new password", async ({
  page,
  club,
  server,
  newDevice,
}) => {
  const { email, attempt } = club.player;
  await page.goto("/sign-in");
  await field(page, "Email").fill(email);
  await tap(page, "Email me a link");
  await tap(page, "Send the link");
  const { url } = await nextMagicLink(server.mailbox, email);

  const scanner = await newDevice();
  for (let visit = 0; visit < 2; visit += 1) {
    await scanner.goto(url.href);
    await expect(heading(scanner, "Finish signing in")).toBeVisible();
  }

  await page.goto(url.href);
  await tap(page, "Continue");
  await expect(page.getByText(/we removed its old password/)).toBeVisible();
  await field(page, "New password").fill("one I will remember");
  await tap(page, "Save password");
  await expect(heading(page, "Matches")).toBeVisible();
  expect(
    (await attempt("login", { body: { email, password: "one I will remember" } })).status,
  ).toBe(200);

  await tap(scanner, "Continue");
  await tap(scanner, "Get a new link");
  await expect(heading(scanner, "Sign in by email")).toBeVisible();
});

test("a newcomer signs in with the mailed code and chooses a name", async ({ page, server }) => {
  const email = newAddress();
  await page.goto("/email-link");
  await field(page, "Email").fill(email);
  await tap(page, "Send the link");
  await field(page, "Code from the email").fill((await nextMagicLink(server.mailbox, email)).code);
  await tap(page, "Continue");
  await field(page, "Your name").fill("Nico Ferraro");
  await tap(page, "Continue");
  await expect(page).toHaveURL(/\/start$/);

  await page.goto("/account");
  await expect(page.getByText("Nico Ferraro")).toBeVisible();
});

test("a large photo is made small and saved, and a file that is none is refused", async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await signUp(server), "/account/profile");
  async function choose(buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      tap(page, "Add a photo"),
    ]);
    await chooser.setFiles({ name: "me.png", mimeType: "image/png", buffer });
  }

  await choose(Buffer.from("not a picture"));
  await expect(page.getByText(/could not be read as a picture/)).toBeVisible();

  const create = { width: 1200, height: 900, channels: 3, background: "teal" } as const;
  await choose(await sharp({ create }).png({ compressionLevel: 0 }).toBuffer());
  await expect(page.locator("img[src*='/avatars/']")).toHaveJSProperty("naturalWidth", 320);
});

test("the chosen language is the app's and the mail's", async ({ page, server, openAs }) => {
  const person = await signUp(server);
  await openAs(person, "/account");
  await tap(page, /^Language/);
  await tap(page, "Español");
  await expect(heading(page, "Cuenta")).toBeVisible();
  expect((await person.api.getMe()).user.language).toBe("es");
});

test("download one's data, then delete the account without remembering its password", async ({
  page,
  club,
  server,
  openAs,
}) => {
  const { email, user, attempt } = club.player;
  await openAs(club.player, "/account");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, /^Download my data/),
  ]);
  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
    account: { email },
    teams: [{ team: "ASD Aurora" }],
  });

  await tap(page, "Delete account");
  await tap(page, /Email me a code/);
  await field(page, "Code from the email").fill((await nextMagicLink(server.mailbox, email)).code);
  await tap(page, "Continue");
  await tap(page, "Delete my account");
  await tap(page, "Delete for good");
  await expect(heading(page, "Sign in")).toBeVisible();
  expect(await stored(page)).not.toContain(user.id);
  const again = await attempt("register", {
    body: { email, password: PASSWORD, displayName: "Luca" },
  });
  expect(again.status).toBe(201);
});
