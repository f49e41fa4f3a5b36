import { randomUUID } from "node:crypto";

import { afterAll, describe, expect, test } from "vitest";

import { nextMagicLink } from "../support/account-mail";
import { createClub, createEmptyClub, PASSWORD, signUp } from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";
import { startFakeServer } from "./fake-server";

const real = await startTestServer();
const fake = await startFakeServer();
afterAll(fake.close);

const servers = [
  { name: "real", url: real.url, linkFor: (to: string) => nextMagicLink(real.mailbox, to) },
  {
    name: "fake",
    url: fake.url,
    linkFor: async (to: string) => fake.world.magicLinksByEmail.get(to)!,
  },
];

describe.each(servers)("the $name server", (server) => {
  const stranger = httpClient(server.url);

  async function upcomingMatch() {
    const club = await createClub(server);
    const match = { teamId: club.teamId, matchId: await club.addMatch() };
    const save = (more = {}) =>
      club.player.attempt("saveLineup", {
        ...match,
        body: { picks: club.picks, modifier: "none", ...more },
      });
    return { club, match, save };
  }

  test("signs in with the right password only, however the address is typed", async () => {
    const { email, user } = await signUp(server);
    const login = (password: string) =>
      stranger.attempt("login", { body: { email: ` ${email.toUpperCase()} `, password } });
    expect(await login(PASSWORD)).toMatchObject({ status: 200, body: { user: { id: user.id } } });
    expect(await login("another one")).toMatchObject({ status: 401, code: "credentials_wrong" });
  });

  test("refuses a second account for one address, and names a bad field", async () => {
    const { email } = await signUp(server);
    const register = (password: string) =>
      stranger.attempt("register", { body: { email, password, displayName: "Anna" } });
    expect(await register(PASSWORD)).toMatchObject({ status: 409, code: "email_taken" });
    expect((await register("short")).body.error.details.fields).toMatchObject([
      { path: "password", code: "text_too_short" },
    ]);
  });

  test.each(["link", "code"])("signs in once by a mailed %s", async (way) => {
    const email = `${randomUUID()}@example.com`;
    expect((await stranger.attempt("requestMagicLink", { body: { email } })).status).toBe(202);
    const { token, code } = await server.linkFor(email);
    const body = way === "link" ? { token } : { email, code };
    expect(await stranger.api.verifyMagicLink({ body })).toMatchObject({ user: { email } });
    expect((await stranger.attempt("verifyMagicLink", { body })).status).toBe(401);
  });

  test("asks for a token, and trades a refresh token for a new one", async () => {
    const { refreshToken, user } = await signUp(server);
    expect(await stranger.attempt("getMe")).toMatchObject({ status: 401, code: "unauthorized" });
    const { sessionToken } = await stranger.api.refreshSession({ body: { refreshToken } });
    expect((await httpClient(server.url, sessionToken).api.getMe()).user.id).toBe(user.id);
  });

  test("makes a team's creator its admin, and a joiner a midfielder costing 10", async () => {
    const { team, code } = await createEmptyClub(server);
    expect(team).toMatchObject({ budget: 100, lineupSize: 5, settingsLocked: false });
    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);

    const joiner = await signUp(server);
    const wrong = await joiner.attempt("joinTeam", { body: { code: "ZZZZZZ" } });
    expect(wrong).toMatchObject({ status: 404, code: "code_not_found" });
    const joined = await joiner.api.joinTeam({ body: { code: code.toLowerCase() } });
    expect(joined.member).toMatchObject({ role: "MID", cost: 10, isAdmin: false });
    expect(joined.team.inviteCode).toBeUndefined();
  });

  test("keeps admin calls from members, and a team from outsiders", async () => {
    const { club, match } = await upcomingMatch();
    const publish = await club.player.attempt("publishRatings", {
      ...match,
      body: { ratings: [] },
    });
    expect(publish.status).toBe(403);
    expect((await (await signUp(server)).attempt("listMatches", match)).status).toBe(404);
  });

  test("saves a valid lineup, answers a repeat alike, and refuses a stale one", async () => {
    const { club, save } = await upcomingMatch();
    expect((await save({ picks: club.picks.slice(1) })).status).toBe(422);

    const first = { saveId: randomUUID(), baseVersion: 0 };
    expect((await save(first)).body).toEqual({ version: 1, totalCost: 50 });
    expect((await save(first)).body).toEqual({ version: 1, totalCost: 50 });
    const stale = await save({ saveId: randomUUID(), baseVersion: 0 });
    expect(stale).toMatchObject({ status: 412, code: "stale_version" });
  });

  test("locks lineups at kickoff, except for the repeat of one that was accepted", async () => {
    const { club, match, save } = await upcomingMatch();
    const saveId = randomUUID();
    await save({ saveId });
    await club.kickOff(match.matchId);

    expect(await save()).toMatchObject({ status: 409, code: "lineup_locked" });
    expect((await save({ saveId })).status).toBe(200);
    expect((await club.player.api.listMatches(match)).matches).toMatchObject([
      { status: "locked", lineupStatus: "locked", points: null },
    ]);
  });

  test("scores lineups when ratings are published, which waits for kickoff", async () => {
    const { club, match, save } = await upcomingMatch();
    const striker = club.picks[4]!;
    await save({ modifier: "captain", modifierTarget: striker });
    const ratings = club.picks.map((memberId) => ({
      memberId,
      played: true,
      vote: 6.5,
      ...(memberId === striker && { goals: 1, assists: 1, yellow: true }),
    }));
    const publish = () => club.coach.attempt("publishRatings", { ...match, body: { ratings } });

    expect((await publish()).status).toBe(409);
    await club.kickOff(match.matchId);
    expect((await publish()).body).toEqual({ version: 1 });

    expect((await club.player.api.listMatches(match)).matches).toMatchObject([
      { status: "scored", points: 46 },
    ]);
    expect((await club.player.api.getLeaderboard(match)).rows).toMatchObject([
      { rank: 1, memberId: club.player.memberId, total: 46, matches: 1, average: 46 },
      { rank: 2, memberId: club.coach.memberId, total: 0, matches: 0, average: null },
    ]);
  });
});
