import { describe, expect, test } from "vitest";

import { createClub, createEmptyClub, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const DETAILS = {
  name: "Old Boys",
  format: 5,
  season: "2026/27",
  timeZone: "Europe/Rome",
} as const;
const times = <Result>(count: number, run: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, run));

describe("creating a team", () => {
  test.each([
    [5, { GK: 1, DEF: 1, MID: 2, FWD: 1 }],
    [7, { GK: 1, DEF: 2, MID: 3, FWD: 1 }],
    [11, { GK: 1, DEF: 4, MID: 4, FWD: 2 }],
  ] as const)("%i-a-side starts from its defaults", async (format, roleSlots) => {
    const coach = await signUp(server);
    const created = await coach.api.createTeam({ body: { ...DETAILS, format } });
    expect(created).toMatchObject({
      team: { budget: 100, lineupSize: format, roleSlots, settingsLocked: false, currency: "EUR" },
      member: { name: "Anna Verdi", role: "MID", cost: 10, isAdmin: true },
    });
    expect(created.team.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
    expect((await coach.api.getMe()).memberships).toEqual([created]);
  });

  test.each([{ name: " x " }, { format: 6 }, { season: "" }, { timeZone: "Europe/Atlantis" }])(
    "%o is refused, by its field",
    async (wrong) => {
      const coach = await signUp(server);
      const { status, body } = await coach.attempt("createTeam", {
        body: { ...DETAILS, ...wrong },
      });
      expect([status, body.error.details.fields[0].path]).toEqual([400, Object.keys(wrong)[0]]);
    },
  );

  test("an account stops at 50 teams, even when it asks for them all at once", async () => {
    const [collector, { code }] = [await signUp(server), await createEmptyClub(server)];
    const replies = await times(52, () => collector.attempt("createTeam", { body: DETAILS }));
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(50);
    const { body } = await collector.attempt("joinTeam", { body: { code } });
    expect(body.error.message).toBe("One account can be in at most 50 teams.");
  });
});

describe("joining", () => {
  test("takes the code as typed, once, and keeps the code from the joiner", async () => {
    const { code, teamId } = await createEmptyClub(server);
    const joiner = await signUp(server);
    const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
    const [first, second] = await times(2, () => joiner.api.joinTeam({ body: { code: typed } }));
    expect(first).toMatchObject({
      team: { id: teamId },
      member: { role: "MID", cost: 10, isAdmin: false },
    });
    expect(second).toEqual(first);
    expect(JSON.stringify([first, await joiner.api.getMe()])).not.toContain("inviteCode");
  });

  test.each(["OOOOOO", "K7", "K7M4WX\u0000K7", "---"])("the code %j is not found", async (code) => {
    const { status, body } = await (await signUp(server)).attempt("joinTeam", { body: { code } });
    expect([status, body.error.message]).toEqual([404, "Code not found"]);
  });

  test("a regenerated code replaces the old one", async () => {
    const { coach, code, teamId } = await createEmptyClub(server);
    const { inviteCode } = await coach.api.renewInviteCode({ teamId });
    expect((await coach.attempt("joinTeam", { body: { code } })).status).toBe(404);
    expect(await server.stranger.api.getInvitation({ query: { code: inviteCode } })).toEqual({
      id: teamId,
      name: "ASD Aurora",
      format: 5,
      season: "2026/27",
    });
  });

  test("ten wrong codes stop an account, right code or not", async () => {
    const [guesser, { code }] = [await signUp(server), await createEmptyClub(server)];
    const guesses = await times(12, () =>
      guesser.attempt("joinTeam", { body: { code: "OOOOOO" } }),
    );
    expect(guesses.filter(({ status }) => status === 404)).toHaveLength(10);
    expect((await guesser.attempt("joinTeam", { body: { code } })).status).toBe(429);
  });

  test("a network that keeps guessing without an account is stopped too", async () => {
    const { attempt } = httpClient(server.url);
    const guesses = await times(121, () => attempt("getInvitation", { query: { code: "OOOOOO" } }));
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test("40 teammates on one Wi-Fi all get in, with two typos each", async () => {
    const { coach, code, teamId } = await createEmptyClub(server);
    const headers = { "x-forwarded-for": "192.0.2.40" };
    await times(40, async () => {
      const { attempt } = await signUp(server);
      for (const typed of ["OOOOOO", "LLLLLL", code])
        await attempt("joinTeam", { headers, body: { code: typed } });
    });
    expect((await coach.api.listMembers({ teamId })).members).toHaveLength(41);
  });
});

describe("a team's details", () => {
  test("stay editable once settings are locked", async () => {
    const { coach, player, teamId, addMatch, kickOff } = await createClub(server);
    const { memberId } = player;
    await coach.api.setFee({ teamId, memberId, body: { amountDue: "50.00" } });
    await kickOff(await addMatch());

    const body = {
      name: "Aurora FC",
      season: "Spring",
      timeZone: "Europe/London",
      currency: "GBP",
    };
    await coach.api.updateTeam({ teamId, body: { ...body, relabelFees: true } });
    expect((await player.api.getMe()).memberships[0]?.team).toMatchObject({
      ...body,
      settingsLocked: true,
    });
    expect(await player.api.getFee({ teamId, memberId })).toMatchObject({
      amountDue: "50.00",
      currency: "GBP",
    });
  });

  test("change all together or not at all", async () => {
    const { coach, teamId } = await createEmptyClub(server);
    await coach.api.startSeason({ teamId, body: { label: "2027/28" } });
    for (const [wrong, status] of [
      [{ currency: "€" }, 400],
      [{ season: "2026/27" }, 422],
    ] as const) {
      const reply = await coach.attempt("updateTeam", {
        teamId,
        body: { name: "Renamed", ...wrong },
      });
      expect(reply.status).toBe(status);
    }
    expect((await coach.api.getMe()).memberships[0]?.team.name).toBe("ASD Aurora");
  });

  test("offer zones and named currencies", async () => {
    const { coach, teamId } = await createEmptyClub(server);
    const { timeZones, currencies } = await coach.api.getTeamOptions({ teamId });
    expect(timeZones).toContain("Europe/Rome");
    expect(currencies).toContainEqual({ code: "GBP", name: "British Pound" });
  });
});

test("deleting a team takes its records, and leaves accounts and other teams alone", async () => {
  const { coach, player, teamId, code, picks, addMatch, kickOff } = await createClub(server);
  const other = await player.api.createTeam({ body: DETAILS });
  const matchId = await addMatch();
  await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  await kickOff(matchId);
  const ratings = picks.map((memberId) => ({ memberId, played: true, vote: 6 }));
  await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
  await coach.api.setFee({ teamId, memberId: player.memberId, body: { amountDue: "50.00" } });

  expect((await player.attempt("deleteTeam", { teamId })).status).toBe(403);
  await coach.api.deleteTeam({ teamId });
  expect((await player.api.getMe()).memberships).toEqual([other]);
  expect((await coach.attempt("joinTeam", { body: { code } })).status).toBe(404);
  for (const table of ["lineups", "fees", "standings"] as const) {
    const rows = server.db
      .selectFrom(table)
      .selectAll()
      .where("membership_id", "=", player.memberId);
    expect(await rows.execute()).toEqual([]);
  }
});

test("repeating the call that created a team creates no second one", async () => {
  const [anna, luca] = [await signUp(server), await signUp(server)];
  const body = { ...DETAILS, saveId: "a" };

  const [first, repeat] = await Promise.all(
    [anna, anna].map(({ api }) => api.createTeam({ body })),
  );

  expect(repeat).toEqual(first);
  expect((await anna.api.getMe()).memberships).toHaveLength(1);
  expect((await luca.api.createTeam({ body })).team.id).not.toBe(first!.team.id);

  await anna.api.deleteTeam({ teamId: first!.team.id });
  expect((await anna.attempt("createTeam", { body })).code).toBe("team_not_found");
  expect((await anna.api.getMe()).memberships).toEqual([]);
});
