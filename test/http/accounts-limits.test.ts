import { ACCOUNT_LIMITS } from "@fantamates/server/features/accounts/limits";
import { expect, test } from "vitest";

import { nextMagicLink } from "../support/account-mail";
import { createEmptyClub, PASSWORD, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { db, mailbox } = server;

const newNetwork = () => httpClient(server.url);

async function statusCounts(times: number, attempt: () => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, attempt)))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test("40 teammates on one Wi-Fi register, join, mistype a password and ask for a link", async () => {
  const { code } = await createEmptyClub(server);
  const clubhouse = newNetwork();
  for (let shirt = 1; shirt <= 40; shirt += 1) {
    const email = `shirt${shirt}@example.com`;
    const { sessionToken } = await clubhouse.api.register({
      body: { email, password: PASSWORD, displayName: `Number ${shirt}` },
    });
    const headers = { authorization: `Bearer ${sessionToken}` };
    const replies = await Promise.all([
      clubhouse.attempt("joinTeam", { body: { code }, headers }),
      clubhouse.attempt("login", { body: { email, password: "a slip" } }),
      clubhouse.attempt("requestMagicLink", { body: { email } }),
    ]);
    expect(replies.map((reply) => reply.code)).toEqual([undefined, "credentials_wrong", undefined]);
  }
}, 120_000);

test("guessing a password stops the guesser, and not the owner", async () => {
  const { email } = await signUp(server);
  const guesser = newNetwork();
  const guess = (password: string) => guesser.attempt("login", { body: { email, password } });

  expect(await statusCounts(25, () => guess("a guess"))).toEqual({ 401: 10, 429: 15 });
  const lucky = await guess(PASSWORD);
  expect(lucky.status).toBe(429);
  expect(Number(lucky.headers.get("retry-after"))).toBeLessThanOrEqual(600);

  const owner = await newNetwork().attempt("login", { body: { email, password: PASSWORD } });
  expect(owner.status).toBe(200);
});

test("signing in rightly uses up nothing", async () => {
  const { email, attempt } = await signUp(server);
  for (let time = 0; time < 12; time += 1)
    expect((await attempt("login", { body: { email, password: PASSWORD } })).status).toBe(200);
});

test("a stolen session gets no more guesses than the sign-in form", async () => {
  const { attempt } = await signUp(server);
  const body = { password: "the thief's own", currentPassword: "a guess" };
  expect(await statusCounts(12, () => attempt("setPassword", { body }))).toEqual({
    403: 10,
    429: 2,
  });
  expect((await attempt("deleteAccount", { body: { password: PASSWORD } })).status).toBe(429);
});

test("one network can have five links an hour sent to an address", async () => {
  const { attempt } = newNetwork();
  const body = { email: "pestered@example.com" };
  expect(await statusCounts(20, () => attempt("requestMagicLink", { body }))).toEqual({
    202: 5,
    429: 15,
  });
  expect((await newNetwork().attempt("requestMagicLink", { body })).status).toBe(202);
});

test("many networks can neither flood an address nor keep its owner out", async () => {
  const email = "flooded@example.com";
  const { tries } = ACCOUNT_LIMITS.linksToAddress;
  const flood = () =>
    statusCounts(40, () => newNetwork().attempt("requestMagicLink", { body: { email } }));
  const sent = db.selectFrom("magic_links").select("email").where("email", "=", email);

  await flood();
  expect(await sent.execute()).toHaveLength(tries);
  for (let mail = 0; mail < tries; mail += 1) await mailbox.nextTo(email);

  await db
    .updateTable("magic_links")
    .set("expires_at", new Date(0))
    .where("email", "=", email)
    .execute();
  await flood();
  expect(await sent.execute()).toHaveLength(tries + 1);
  const { token } = await nextMagicLink(mailbox, email);
  expect((await newNetwork().attempt("verifyMagicLink", { body: { token } })).status).toBe(200);
});

test("an account can send five confirmation mails an hour, to whatever address", async () => {
  const { attempt } = await signUp(server);
  expect(await statusCounts(7, () => attempt("resendConfirmation"))).toEqual({ 202: 5, 429: 2 });
  expect((await attempt("correctEmail", { body: { email: "next@example.com" } })).status).toBe(429);
});
