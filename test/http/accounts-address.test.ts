import { forgetExpiredTokens } from "@fantamates/server/features/accounts/jobs";
import { expect, test } from "vitest";

import {
  confirmAddress,
  newAddress,
  nextAddressCode,
  nextMagicLink,
} from "../support/account-mail";
import { PASSWORD, type Person, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";

const server = await startTestServer({}, { OPERATOR_EMAIL: "secretary@aurora.example" });
const { stranger, mailbox, db } = server;

type Device = Pick<Person, "api" | "attempt">;

const as = ({ sessionToken }: { sessionToken: string }) => httpClient(server.url, sessionToken);
const login = (email: string) => stranger.attempt("login", { body: { email, password: PASSWORD } });
const confirm = ({ attempt }: Device, body: object) => attempt("confirmEmailChange", { body });

async function member() {
  const person = await signUp(server);
  await confirmAddress(mailbox, person);
  return person;
}

async function askToMove({ api }: Device, email = newAddress()) {
  await api.requestEmailChange({ body: { email, password: PASSWORD } });
  return { email, code: await nextAddressCode(mailbox, email) };
}

async function linkFor(email: string) {
  await stranger.api.requestMagicLink({ body: { email } });
  return { token: (await nextMagicLink(mailbox, email)).token };
}

test("a new address takes over only with its code, and the old one is told", async () => {
  const person = await member();
  const change = await askToMove(person);
  expect((await person.api.getMe()).user.email).toBe(person.email);
  expect((await login(change.email)).status).toBe(401);

  const moved = { email: change.email, emailConfirmed: true };
  expect((await confirm(person, change)).body).toMatchObject(moved);
  expect((await confirm(person, change)).body).toMatchObject(moved);
  expect((await login(change.email)).body.user.id).toBe(person.user.id);
  expect((await login(person.email)).status).toBe(401);

  const { text } = await mailbox.nextTo(person.email, /was changed/);
  expect(text).toContain("secretary@aurora.example");
  expect(text).not.toContain(change.email);
});

test("whoever has the old mailbox is left no way in", async () => {
  const person = await member();
  const signedIn = await stranger.api.verifyMagicLink({ body: await linkFor(person.email) });
  const unspent = await linkFor(person.email);
  await confirm(person, await askToMove(person));

  expect((await as(signedIn).attempt("getMe")).status).toBe(401);
  expect((await stranger.attempt("verifyMagicLink", { body: unspent })).status).toBe(401);
  expect((await person.attempt("getMe")).status).toBe(200);
});

test("asking needs the password and a free address", async () => {
  const [person, other] = [await member(), await signUp(server)];
  const refusal = async (email: string, password?: string) =>
    (await person.attempt("requestEmailChange", { body: { email, password } })).code;

  expect(await refusal(newAddress())).toBe("password_needed");
  expect(await refusal(newAddress(), "a guess")).toBe("password_wrong");
  expect(await refusal(other.email, PASSWORD)).toBe("email_taken");
  expect(await refusal(person.email.toUpperCase(), PASSWORD)).toBe("email_unchanged");
});

test("an account with no password needs a fresh link, to move or to set one", async () => {
  const fresh = await stranger.api.verifyMagicLink({ body: await linkFor(newAddress()) });
  const body = { email: newAddress(), password: "one of my choosing" };
  expect((await as(fresh).attempt("requestEmailChange", { body })).status).toBe(202);

  const later = as(await stranger.api.refreshSession({ body: fresh }));
  expect((await later.attempt("requestEmailChange", { body })).code).toBe("mailed_code_needed");
  expect((await later.attempt("setPassword", { body })).code).toBe("mailed_code_needed");
});

test("a code works only on the device that asked, for the address that got it", async () => {
  const person = await member();
  const [first, second] = [await askToMove(person), await askToMove(person)];
  const tablet = as((await login(person.email)).body);

  expect((await confirm(tablet, first)).code).toBe("address_code_wrong");
  expect((await confirm(person, { ...first, email: newAddress() })).status).toBe(403);
  expect((await stranger.attempt("verifyMagicLink", { body: first })).status).toBe(401);
  expect((await confirm(person, first)).status).toBe(200);
  expect((await confirm(person, second)).status).toBe(403);
});

test.each([
  [4, 200],
  [5, 403],
])("after %i wrong codes at once, the right one gets %i", async (guesses, status) => {
  const person = await member();
  const change = await askToMove(person);
  const wrong = { ...change, code: change.code === "000000" ? "000001" : "000000" };
  await Promise.all(Array.from({ length: guesses }, () => confirm(person, wrong)));
  expect((await confirm(person, change)).status).toBe(status);
});

test("an expired code is refused, then cleaned up", async () => {
  const person = await member();
  const change = await askToMove(person);
  const expired = db.updateTable("address_changes").set("expires_at", new Date(0));
  await expired.where("email", "=", change.email).execute();
  expect((await confirm(person, change)).code).toBe("address_code_wrong");

  await forgetExpiredTokens.run(server.services);
  const kept = db.selectFrom("address_changes").select("id").where("email", "=", change.email);
  expect(await kept.execute()).toEqual([]);
});

test("an address that was registered meanwhile is refused, and nothing changes", async () => {
  const person = await member();
  const change = await askToMove(person);
  const body = { email: change.email, password: PASSWORD, displayName: "Anna" };
  await stranger.api.register({ body });
  expect((await confirm(person, change)).code).toBe("email_taken");
  expect((await person.api.getMe()).user.email).toBe(person.email);
});
