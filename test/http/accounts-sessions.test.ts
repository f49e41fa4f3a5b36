import { signOutKeyOf } from "@fantamates/domain/rules/sign-out-key";
import { forgetExpiredTokens } from "@fantamates/server/features/accounts/jobs";
import { describe, expect, test } from "vitest";

import { PASSWORD, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { stranger, db } = server;

const as = ({ sessionToken }: { sessionToken: string }) => httpClient(server.url, sessionToken);
const isSignedIn = async (session: { sessionToken: string }) =>
  (await as(session).attempt("getMe")).status === 200;
const login = (email: string, password = PASSWORD) =>
  stranger.attempt("login", { body: { email, password } });
const refresh = ({ refreshToken }: { refreshToken: string }) =>
  stranger.attempt("refreshSession", { body: { refreshToken } });
const expire = (userId: string, column: "expires_at" | "refresh_expires_at") =>
  db.updateTable("sessions").set(column, new Date(0)).where("user_id", "=", userId).execute();

describe("registering and signing in", () => {
  test("an address is the same however it is typed", async () => {
    const { user } = await stranger.api.register({
      body: { email: "anna@example.com", password: PASSWORD, displayName: " Anna " },
    });
    const again = await login(" Anna@Example.COM ");
    expect(again.body.user).toEqual(user);
    expect(await as(again.body).api.getMe()).toMatchObject({
      user: { email: "anna@example.com", displayName: "Anna", emailConfirmed: false },
      memberships: [],
    });
  });

  test("of several registrations at once, one gets the address", async () => {
    const body = { email: "twice@example.com", password: PASSWORD, displayName: "Twice" };
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => stranger.attempt("register", { body })),
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(replies.filter(({ code }) => code === "email_taken")).toHaveLength(3);
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await signUp(server);
    const wrong = await login(email, "not the password");
    expect(wrong.status).toBe(401);
    expect((await login("nobody@example.com")).body).toEqual(wrong.body);
  });

  test.each([
    ["spaces only", " ".repeat(8), " ".repeat(8)],
    ["the longest", "x".repeat(128), "x".repeat(128)],
    ["a NUL", "with\0a nul", "with\0a nul"],
    ["an accent from another keyboard", "Niccol\u00f2 99", "Niccolo\u0300 99"],
  ])("any password of 8 to 128 characters works: %s", async (kind, password, typed) => {
    const email = `${kind.replaceAll(" ", ".")}@example.com`;
    await stranger.api.register({ body: { email, password, displayName: "Any" } });
    expect((await login(email, typed)).status).toBe(200);
    expect((await login(email, typed.slice(0, -1))).status).toBe(401);
  });

  test("the database holds no password and no token", async () => {
    const { user, sessionToken, refreshToken } = await signUp(server);
    const row = await db
      .selectFrom("users")
      .innerJoin("sessions", "sessions.user_id", "users.id")
      .selectAll()
      .where("users.id", "=", user.id)
      .executeTakeFirstOrThrow();
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [PASSWORD, sessionToken, ...refreshToken.split(".")])
      expect(Object.values(row).join()).not.toContain(secret);
  });
});

describe("refreshing", () => {
  test("an expired session is refused, and its refresh token gets a new one", async () => {
    const person = await signUp(server);
    await expire(person.user.id, "expires_at");
    expect(await isSignedIn(person)).toBe(false);
    expect(await isSignedIn((await refresh(person)).body)).toBe(true);
  });

  test("a repeat after a lost reply succeeds", async () => {
    const person = await signUp(server);
    await refresh(person);
    const repeated = await refresh(person);
    expect(await isSignedIn((await refresh(repeated.body)).body)).toBe(true);
  });

  test("of refreshes at once, whichever reply is kept works", async () => {
    const person = await signUp(server);
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(person)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect((await refresh(replies[0]!.body)).status).toBe(200);
  });

  test("reuse after the successor was used revokes that sign-in, and no other", async () => {
    const stolen = await signUp(server);
    const otherDevice = await login(stolen.email);
    const third = await refresh((await refresh(stolen)).body);

    expect((await refresh(stolen)).status).toBe(401);
    expect(await isSignedIn(third.body)).toBe(false);
    expect((await refresh(third.body)).status).toBe(401);
    expect(await isSignedIn(otherDevice.body)).toBe(true);
  });

  test("two holders of one token cannot both carry on", async () => {
    const person = await signUp(server);
    const [owner, thief] = [await refresh(person), await refresh(person)];
    const thiefAgain = await refresh(thief.body);
    expect((await refresh(owner.body)).status).toBe(401);
    expect(await isSignedIn(thiefAgain.body)).toBe(false);
  });

  test("a sign-in keeps two rows however often it is refreshed", async () => {
    const person = await signUp(server);
    let held: { refreshToken: string } = person;
    for (let turn = 0; turn < 6; turn += 1) held = (await refresh(held)).body;
    const rows = db.selectFrom("sessions").select("id").where("user_id", "=", person.user.id);
    expect(await rows.execute()).toHaveLength(2);
  });

  test("an expired refresh token is refused, then cleaned up", async () => {
    const [gone, staying] = [await signUp(server), await signUp(server)];
    await expire(gone.user.id, "refresh_expires_at");
    expect((await refresh(gone)).status).toBe(401);

    await forgetExpiredTokens.run(server.services);
    const rows = db.selectFrom("sessions").select("id").where("user_id", "=", gone.user.id);
    expect(await rows.execute()).toEqual([]);
    expect(await isSignedIn(staying)).toBe(true);
  });
});

describe("signing out", () => {
  test("here ends both tokens of this device only", async () => {
    const first = await signUp(server);
    const here = (await refresh(first)).body;
    const elsewhere = (await login(first.email)).body;
    await as(here).api.signOut({ body: {} });

    expect([await isSignedIn(first), await isSignedIn(here)]).toEqual([false, false]);
    expect((await refresh(here)).status).toBe(401);
    expect(await isSignedIn(elsewhere)).toBe(true);
  });

  test("a device's key ends its sign-in alone, however often it is sent", async () => {
    const first = await signUp(server);
    const here = (await refresh(first)).body;
    const elsewhere = (await login(first.email)).body;
    const body = { key: signOutKeyOf(first.refreshToken) };
    await stranger.api.signOutByKey({ body });
    await stranger.api.signOutByKey({ body });

    expect([await isSignedIn(here), await isSignedIn(elsewhere)]).toEqual([false, true]);
    expect((await refresh(here)).status).toBe(401);
  });

  test("that key signs nobody in", async () => {
    const key = signOutKeyOf((await signUp(server)).refreshToken);
    expect(await isSignedIn({ sessionToken: key })).toBe(false);
    for (const refreshToken of [key, `.${key}`])
      expect((await refresh({ refreshToken })).status).toBe(401);
  });

  test("everywhere ends the other devices too", async () => {
    const here = await signUp(server);
    const lostPhone = (await login(here.email)).body;
    await here.api.signOut({ body: { everywhere: true } });
    expect(await isSignedIn(lostPhone)).toBe(false);
    expect((await refresh(lostPhone)).status).toBe(401);
  });
});

test("a new password needs the current one, and signs the other devices out", async () => {
  const here = await signUp(server);
  const elsewhere = (await login(here.email)).body;
  const change = (currentPassword?: string) =>
    here.attempt("setPassword", { body: { password: "a newer password", currentPassword } });

  expect((await change()).code).toBe("password_needed");
  expect((await change("a guess")).code).toBe("password_wrong");
  expect((await change(PASSWORD)).status).toBe(204);

  expect([await isSignedIn(here), await isSignedIn(elsewhere)]).toEqual([true, false]);
  expect((await login(here.email)).status).toBe(401);
  expect((await login(here.email, "a newer password")).status).toBe(200);
});
