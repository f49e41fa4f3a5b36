import { forgetExpiredTokens } from "@fantamates/server/features/accounts/jobs";
import { describe, expect, test } from "vitest";

import {
  confirmAddress,
  newAddress,
  nextConfirmation,
  nextMagicLink,
} from "../support/account-mail";
import { createEmptyClub, PASSWORD, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { PUBLIC_URL, startTestServer } from "../support/server";

const server = await startTestServer();
const { stranger, mailbox, db } = server;

const verify = (body: object) => stranger.attempt("verifyMagicLink", { body });
const login = (email: string, password = PASSWORD) =>
  stranger.attempt("login", { body: { email, password } });
const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

async function linkFor(email: string) {
  await stranger.api.requestMagicLink({ body: { email } });
  return nextMagicLink(mailbox, email);
}

async function confirmedPerson() {
  const person = await signUp(server);
  await confirmAddress(mailbox, person);
  return person;
}

describe("a magic link", () => {
  test("is answered alike, and with no token, for every address", async () => {
    for (const email of [(await signUp(server)).email, newAddress()]) {
      const reply = await stranger.attempt("requestMagicLink", { body: { email } });
      expect([reply.status, reply.body]).toEqual([202, undefined]);
    }
  });

  test("makes a confirmed account that is not named after its address, and works once", async () => {
    const email = newAddress();
    const { url, token, code } = await linkFor(email);
    expect(url.href).toBe(`${PUBLIC_URL}/continue?token=${token}`);

    expect(await stranger.api.verifyMagicLink({ body: { token } })).toMatchObject({
      isNewAccount: true,
      user: { email, emailConfirmed: true, hasPassword: false, displayName: "New player" },
    });
    expect((await verify({ token })).status).toBe(401);
    expect((await verify({ email, code })).status).toBe(401);
  });

  test("takes its code as people type it, even after a newer mail was sent", async () => {
    const email = newAddress();
    const [{ code }, newer] = [await linkFor(email), await linkFor(email)];
    const typed = {
      email: ` ${email.toUpperCase()} `,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    };
    expect((await verify(typed)).status).toBe(200);
    expect((await verify({ token: newer.token })).status).toBe(401);
  });

  test("has a code that works for its own address only", async () => {
    const { code } = await linkFor(newAddress());
    expect((await verify({ email: newAddress(), code })).status).toBe(401);
    expect((await verify({ code })).status).toBe(400);
    expect((await verify({})).status).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 401],
    [30, 401],
  ])("after %i wrong codes at once, the right one gets %i", async (guesses, status) => {
    const email = newAddress();
    const { code } = await linkFor(email);
    await Promise.all(
      Array.from({ length: guesses }, () => verify({ email, code: otherThan(code) })),
    );
    expect((await verify({ email, code })).status).toBe(status);
  });

  test("still works when a stranger has used up its code", async () => {
    const email = newAddress();
    const { code, token } = await linkFor(email);
    for (let guess = 0; guess < 5; guess += 1) await verify({ email, code: otherThan(code) });
    expect((await verify({ token })).status).toBe(200);
  });

  test("signs in one of several who use it at once", async () => {
    const { email } = await confirmedPerson();
    const { token, code } = await linkFor(email);
    const replies = await Promise.all(
      [{ token }, { email, code }, { token }, { token }].map(verify),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(3);
  });

  test("lasts 15 minutes, and is then cleaned up", async () => {
    const email = newAddress();
    const { token, code } = await linkFor(email);
    const stored = db.selectFrom("magic_links").select("expires_at").where("email", "=", email);
    const { expires_at } = await stored.executeTakeFirstOrThrow();
    expect(Math.ceil((expires_at.getTime() - Date.now()) / 60_000)).toBe(15);

    await db
      .updateTable("magic_links")
      .set("expires_at", new Date(0))
      .where("email", "=", email)
      .execute();
    expect((await verify({ token })).code).toBe("sign_in_link_spent");
    expect((await verify({ email, code })).code).toBe("sign_in_code_wrong");
    await forgetExpiredTokens.run(server.services);
    expect(await stored.execute()).toEqual([]);
  });

  test("is the way back in after a forgotten password, for its first hour", async () => {
    const person = await confirmedPerson();
    const back = await stranger.api.verifyMagicLink({
      body: { token: (await linkFor(person.email)).token },
    });
    expect(back).toMatchObject({ passwordRevoked: false, user: { hasPassword: true } });
    expect((await person.attempt("getMe")).status).toBe(200);

    const body = { password: "one I will remember" };
    await httpClient(server.url, back.sessionToken).api.setPassword({ body });
    expect((await login(person.email, body.password)).status).toBe(200);

    const later = await stranger.api.refreshSession({ body: back });
    const refused = await httpClient(server.url, later.sessionToken).attempt("setPassword", {
      body,
    });
    expect(refused.code).toBe("password_needed");
  });
});

describe("confirming an address", () => {
  test("works with the account's sign-in, again too, and revokes nothing", async () => {
    const person = await signUp(server);
    const { token } = await nextConfirmation(mailbox, person.email);
    await person.api.confirmEmail({ body: { token } });
    expect((await person.api.confirmEmail({ body: { token } })).emailConfirmed).toBe(true);
    expect((await login(person.email)).status).toBe(200);
  });

  test("works with its password, and with nothing less", async () => {
    const [person, other] = [await signUp(server), await signUp(server)];
    const { token } = await nextConfirmation(mailbox, person.email);
    const withPassword = (password: string) =>
      stranger.attempt("confirmEmailWithPassword", { body: { token, password } });

    expect((await stranger.attempt("confirmEmail", { body: { token } })).status).toBe(401);
    expect((await other.attempt("confirmEmail", { body: { token } })).status).toBe(403);
    expect((await verify({ token })).status).toBe(401);
    expect((await withPassword("a guess")).code).toBe("password_wrong");
    expect((await person.api.getMe()).user.emailConfirmed).toBe(false);

    expect((await withPassword(PASSWORD)).status).toBe(200);
    expect((await person.api.getMe()).user.emailConfirmed).toBe(true);
  });

  test("sends a mail that quotes nothing the caller typed", async () => {
    const { email } = await signUp(server, "Visit evil.example");
    const mail = await mailbox.nextTo(email);
    expect(`${mail.subject} ${mail.text} ${mail.html}`).not.toContain("evil");
  });
});

describe("someone registered with another person's address", () => {
  test("correcting it voids every link and code already mailed", async () => {
    const person = await signUp(server);
    const confirmation = await nextConfirmation(mailbox, person.email);
    const { token, code } = await linkFor(person.email);
    const email = newAddress();
    await person.api.correctEmail({ body: { email } });

    expect((await verify({ token })).status).toBe(401);
    expect((await verify({ email: person.email, code })).status).toBe(401);
    expect((await verify({ email, code })).status).toBe(401);
    const stale = await person.attempt("confirmEmail", { body: { token: confirmation.token } });
    expect(stale.code).toBe("confirmation_link_spent");

    const fresh = await nextConfirmation(mailbox, email);
    const user = await person.api.confirmEmail({ body: { token: fresh.token } });
    expect(user).toMatchObject({ email, emailConfirmed: true });
  });

  test("it cannot be corrected to a taken one, or once confirmed", async () => {
    const [person, settled] = [await signUp(server), await confirmedPerson()];
    const taken = await person.attempt("correctEmail", { body: { email: settled.email } });
    const late = await settled.attempt("correctEmail", { body: { email: newAddress() } });
    expect([taken.code, late.code]).toEqual(["email_taken", "email_already_confirmed"]);
  });

  test("its owner's magic link revokes the password and every token", async () => {
    const squatter = await signUp(server);
    const owner = await verify({ token: (await linkFor(squatter.email)).token });

    expect(owner.body).toMatchObject({
      isNewAccount: false,
      passwordRevoked: true,
      user: { id: squatter.user.id, emailConfirmed: true, hasPassword: false },
    });
    expect((await squatter.attempt("getMe")).status).toBe(401);
    const { refreshToken } = squatter;
    expect((await stranger.attempt("refreshSession", { body: { refreshToken } })).status).toBe(401);
    expect((await login(squatter.email)).status).toBe(401);
  });

  test("the calendar feed of whoever registered it ends too", async () => {
    const { coach, teamId } = await createEmptyClub(server);
    const feed = (await coach.api.createCalendarFeed({ teamId })).url.replace(
      PUBLIC_URL,
      server.url,
    );
    expect((await fetch(feed)).status).toBe(200);
    await verify({ token: (await linkFor(coach.email)).token });
    expect((await fetch(feed)).status).toBe(404);
  });

  test("nothing begun at that same moment outlives it", async () => {
    const squatter = await signUp(server);
    const { token } = await linkFor(squatter.email);
    const [owner] = await Promise.all([
      verify({ token }),
      login(squatter.email),
      squatter.attempt("setPassword", {
        body: { password: "still mine", currentPassword: PASSWORD },
      }),
      squatter.attempt("refreshSession", { body: { refreshToken: squatter.refreshToken } }),
    ]);

    const sessions = db.selectFrom("sessions").select("id").where("user_id", "=", squatter.user.id);
    expect(await sessions.execute()).toHaveLength(1);
    const { user } = await httpClient(server.url, owner.body.sessionToken).api.getMe();
    expect(user.hasPassword).toBe(false);
  });
});

test("mail is in the language of the device, until the account chooses one", async () => {
  const email = newAddress();
  const { body } = await stranger.attempt("register", {
    body: { email, password: PASSWORD, displayName: "Anna" },
    headers: { "accept-language": "it-IT,it;q=0.9" },
  });
  expect((await mailbox.nextTo(email)).subject).toMatch(/^Conferma/);

  const { api } = httpClient(server.url, body.sessionToken);
  await api.updateProfile({ body: { language: "es" } });
  await api.resendConfirmation();
  expect((await mailbox.nextTo(email)).subject).toMatch(/^Confirma tu/);
});
