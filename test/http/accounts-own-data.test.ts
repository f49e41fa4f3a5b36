import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { nextConfirmation, nextMagicLink } from "../support/account-mail";
import { createClub, joinClub, PASSWORD, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { db, mailbox, stranger } = server;

const withPassword = { body: { password: PASSWORD } };

/** Looks through every row of every table, the job queue's included. */
async function tablesHolding(text: string) {
  const holding: string[] = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`select 1 from ${sql.id(schema!, name)} as entry
      where entry::text ilike ${`%${text}%`}`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

/** Someone who claimed a player, played, and has left a second team. All their text holds `mark`. */
async function longStandingMember(mark: string) {
  const club = await createClub(server);
  const { teamId, coach, picks } = club;
  const listed = await coach.api.addMember({ teamId, body: { name: `Z. ${mark}` } });
  const person = await joinClub(server, club.code, `Zeno ${mark}`);
  await person.api.confirmEmail({
    body: { token: (await nextConfirmation(mailbox, person.email)).token },
  });
  const { avatarUrl } = await person.api.setAvatar({
    body: await sharp({ create: { width: 9, height: 9, channels: 3, background: "red" } })
      .png()
      .toBuffer(),
  });

  const matchId = await club.addMatch();
  const own = { teamId, memberId: person.memberId };
  await person.api.setAvailability({
    ...own,
    eventId: matchId,
    body: { answer: "out", reason: `${mark} knee` },
  });
  for (const { api } of [person, coach])
    await api.saveLineup({
      teamId,
      matchId,
      body: { picks: picks.with(2, person.memberId), modifier: "none" },
    });
  await club.kickOff(matchId);
  await coach.api.publishRatings({
    teamId,
    matchId,
    body: { ratings: [{ memberId: person.memberId, played: true, vote: 7, goals: 1 }] },
  });

  for (const memberId of [person.memberId, listed.id, club.player.memberId]) {
    const note = memberId === club.player.memberId ? "a teammate's note" : `${mark} note`;
    await coach.api.setFee({ teamId, memberId, body: { amountDue: "50.00" } });
    await coach.api.addPayment({
      teamId,
      memberId,
      body: { id: randomUUID(), amount: "10.00", paidOn: "2026-10-01", note },
    });
    await coach.api.addMedicalCheck({
      teamId,
      memberId,
      body: { checkDate: "2026-09-01", expiresOn: "2027-09-01", note },
    });
  }
  await coach.api.linkMember({ ...own, body: { playerId: listed.id } });

  const former = await createClub(server, "Old Boys");
  const { member } = await person.api.joinTeam({ body: { code: former.code } });
  const there = { teamId: former.teamId, memberId: member.id };
  await former.coach.api.addMedicalCheck({
    ...there,
    body: { checkDate: "2025-09-01", expiresOn: "2026-09-01", note: `${mark} heart` },
  });
  await former.coach.api.removeMember(there);
  return { club, person, avatarUrl, restore: () => former.coach.attempt("restoreMember", there) };
}

test("the download holds all that is one's own, and nothing private of anyone else", async () => {
  const { person } = await longStandingMember("Quirino");
  const data = await person.api.downloadOwnData();

  expect(data).toMatchObject({
    account: { email: person.email, displayName: "Zeno Quirino" },
    teams: [
      { team: "ASD Aurora", active: true },
      { team: "Old Boys", active: false },
    ],
    lineups: [
      {
        picks: ["Gigi Ferri", "Samir Haddad", "Zeno Quirino", "Pietro Gallo", "Marco Bianchi"],
        points: "10.0",
      },
    ],
    ratings: [{ opponent: "Real Navigli", vote: "7.0", goals: 1 }],
    answers: [{ answer: "out", reason: "Quirino knee" }],
    fees: [{ season: "2026/27", amountDue: "50.00" }],
    payments: [{ note: "Quirino note" }, { note: "Quirino note" }],
    medicalChecks: [{}, {}, { team: "Old Boys", note: "Quirino heart" }],
  });
  expect(JSON.stringify(data)).not.toMatch(/teammate's note|argon2/);
});

describe("deleting an account", () => {
  test("leaves the name, address, photo and notes in no table, and others' figures alone", async () => {
    const { club, person, avatarUrl, restore } = await longStandingMember("Zamberletti");
    const { teamId, coach } = club;
    await stranger.api.requestMagicLink({ body: { email: person.email } });
    const { token } = await nextMagicLink(mailbox, person.email);
    const traces = ["Zamberletti", person.email, person.user.id, avatarUrl.slice(-47)];
    for (const trace of traces) expect(await tablesHolding(trace)).not.toEqual([]);

    await person.api.deleteAccount(withPassword);

    // Polled, since the job of a mail that has just been sent takes a moment to be cleared.
    for (const trace of traces)
      await expect.poll(() => tablesHolding(trace), { timeout: 10_000 }).toEqual([]);
    expect((await person.attempt("getMe")).status).toBe(401);
    expect((await stranger.attempt("verifyMagicLink", { body: { token } })).status).toBe(401);
    expect((await fetch(server.url + avatarUrl)).status).toBe(404);
    expect((await restore()).status).toBe(409);
    expect((await coach.api.getLeaderboard({ teamId })).rows[0]).toMatchObject({
      memberId: coach.memberId,
      total: 10,
    });
    expect(await coach.api.listFees({ teamId })).toMatchObject({ collected: "30.00" });
    expect(await tablesHolding("a teammate's note")).toEqual(["fee_payments", "medical_checks"]);
  });

  test("needs the password, and frees the address", async () => {
    const { attempt, email, user } = await signUp(server);
    expect((await attempt("deleteAccount")).code).toBe("password_needed");
    expect((await attempt("deleteAccount", { body: { password: "a guess" } })).code).toBe(
      "password_wrong",
    );
    expect((await attempt("deleteAccount", withPassword)).status).toBe(204);

    const again = await stranger.api.register({
      body: { email, password: PASSWORD, displayName: "Anna" },
    });
    expect(again.user.id).not.toBe(user.id);
  });

  test("needs none from an account that has none", async () => {
    const email = "link-only@example.com";
    await stranger.api.requestMagicLink({ body: { email } });
    const { token } = await nextMagicLink(mailbox, email);
    const { sessionToken } = await stranger.api.verifyMagicLink({ body: { token } });
    expect((await httpClient(server.url, sessionToken).attempt("deleteAccount")).status).toBe(204);
  });

  test("is refused to a last admin, and changes nothing, until there is a successor", async () => {
    const [{ teamId, coach, player }, other] = [
      await createClub(server),
      await createClub(server, "Old Boys"),
    ];
    await coach.api.joinTeam({ body: { code: other.code } });
    const before = await coach.api.getMe();

    expect(await coach.api.getDeletionObstacles()).toEqual({
      lastAdminOf: [{ id: teamId, name: "ASD Aurora" }],
    });
    expect(await coach.attempt("deleteAccount", withPassword)).toMatchObject({
      status: 409,
      code: "last_admin",
    });
    expect(await coach.api.getMe()).toEqual(before);

    await coach.api.updateMember({ teamId, memberId: player.memberId, body: { isAdmin: true } });
    expect(await coach.api.getDeletionObstacles()).toEqual({ lastAdminOf: [] });
    const atOnce = await Promise.all(
      [coach, player].map(({ attempt }) => attempt("deleteAccount", withPassword)),
    );
    expect(new Set(atOnce.map(({ status }) => status))).toEqual(new Set([204, 409]));
  });
});
