import { startServer } from "@fantamates/server/server";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import {
  createClub,
  createEmptyClub,
  joinClub,
  PASSWORD,
  type Person,
  signUp,
} from "../support/club";
import { httpClient } from "../support/http";
import { startTestServer } from "../support/server";
import { openStream } from "../support/stream";

const server = await startTestServer();

test("published scores reach a stream held by another server", async () => {
  const other = await startServer(server.services.settings, { log: server.services.log });
  onTestFinished(other.stop);
  const { teamId, coach, player, picks, addMatch, kickOff } = await createClub(server);
  const matchId = await addMatch();
  await kickOff(matchId);
  const stream = await openStream(`http://127.0.0.1:${other.port}`, player);
  expect(stream.headers.get("content-type")).toBe("text/event-stream");

  const ratings = picks.map((memberId) => ({ memberId, played: true, vote: 6 }));
  await coach.api.publishRatings({ teamId, matchId, body: { ratings } });

  await expect.poll(stream.changes).toContainEqual({ teamId });
});

test("a member hears nothing of another's fee or lineup, of a refused change, or of other teams", async () => {
  const { teamId, code, coach, player, picks, addMatch } = await createClub(server);
  const matchId = await addMatch();
  const bystander = await joinClub(server, code, "Enzo Riva");
  const elsewhere = await createEmptyClub(server);
  const [heard, overheard] = [
    await openStream(server.url, player),
    await openStream(server.url, bystander),
  ];

  await elsewhere.coach.api.addMember({ teamId: elsewhere.teamId, body: { name: "Ugo Neri" } });
  await coach.attempt("updateSettings", { teamId, body: { lineupSize: 9 } });
  await coach.api.setFee({ teamId, memberId: player.memberId, body: { amountDue: "50.00" } });
  await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  await coach.api.addMember({ teamId, body: { name: "Ugo Neri" } });

  await expect.poll(heard.changes).toHaveLength(3);
  await expect.poll(overheard.changes).toEqual([{ teamId }]);
});

test("a removed member hears of the removal and nothing after it", async () => {
  const { teamId, coach, player, addMatch } = await createClub(server);
  await createEmptyClub(server);
  const [removed, admin] = [
    await openStream(server.url, player),
    await openStream(server.url, coach),
  ];

  await coach.api.removeMember({ teamId, memberId: player.memberId });
  await addMatch();

  await expect.poll(admin.changes).toHaveLength(2);
  expect(removed.changes()).toEqual([{ teamId }]);
});

test("a deleted team's members hear of it once, and those who had left do not", async () => {
  const { teamId, code, coach, player } = await createClub(server);
  const leaver = await joinClub(server, code, "Enzo Riva");
  await leaver.api.removeMember({ teamId, memberId: leaver.memberId });
  const [left, member] = [
    await openStream(server.url, leaver),
    await openStream(server.url, player),
  ];

  await coach.api.deleteTeam({ teamId });

  await expect.poll(member.changes).toEqual([{ teamId }]);
  expect(left.changes()).toEqual([]);
});

test("after the listening connection is cut, clients are told to refetch", async () => {
  const { teamId, coach } = await createEmptyClub(server);
  const stream = await openStream(server.url, coach);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(server.db);

  await expect.poll(stream.changes).toEqual([{ teamId }]);
  await coach.api.addMember({ teamId, body: { name: "Ugo Neri" } });
  await expect.poll(stream.changes).toHaveLength(2);
});

const signInAgain = ({ email }: Person) =>
  server.stranger.api.login({ body: { email, password: PASSWORD } });

// Well inside the heartbeat, which would end the stream too.
const AT_ONCE = { timeout: 15_000 };

test.for([
  ["signOut", { everywhere: true }],
  ["setPassword", { password: "a newer password", currentPassword: PASSWORD }],
  ["deleteAccount", { password: PASSWORD }],
] as const)("%s ends a lost phone's stream on another server", AT_ONCE, async ([name, body]) => {
  const other = await startServer(server.services.settings, { log: server.services.log });
  onTestFinished(other.stop);
  const owner = await signUp(server);
  const lostPhone = await signInAgain(owner);
  const stream = await openStream(`http://127.0.0.1:${other.port}`, lostPhone);

  expect((await owner.attempt(name, { body })).status).toBe(204);

  await expect(stream.ended).resolves.toBeUndefined();
});

test("signing one device out ends its stream and no other", AT_ONCE, async () => {
  const { teamId, coach } = await createEmptyClub(server);
  const tablet = await signInAgain(coach);
  const [kept, dropped] = [
    await openStream(server.url, coach),
    await openStream(server.url, tablet),
  ];

  await httpClient(server.url, tablet.sessionToken).api.signOut({ body: {} });
  await dropped.ended;

  await coach.api.addMember({ teamId, body: { name: "Ugo Neri" } });
  await expect.poll(kept.changes).toEqual([{ teamId }]);
});
