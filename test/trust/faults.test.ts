import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { type Club, createClub, joinClub, type Person, signUp } from "../support/club";
import { administer } from "../support/databases";
import { httpClient } from "../support/http";
import { openMailbox } from "../support/mailbox";
import { createDeployment } from "./support/deployment";

vi.setConfig({ testTimeout: 120_000 });

/** Repeats a call on one server after another until one answers it, as the app's outbox would. */
async function insist(urls: string[], person: Person, name, input) {
  for (let turn = 0; turn < 400; turn++) {
    const client = httpClient(urls[turn % urls.length]!, person.sessionToken);
    const reply = await client.attempt(name, input).catch(() => undefined);
    if (reply && reply.status < 500) return reply;
    await pause(25);
  }
  throw new Error(`No server answered ${name}.`);
}

const VOTES = [5, 6, 6.5, 7, 9];
const ratingsFor = ({ picks }: Club, votes = VOTES) =>
  picks.map((memberId, index) => ({ memberId, played: true, vote: votes[index] }));
const pointsWith = (captain: number) => VOTES.reduce((sum, vote) => sum + vote) + VOTES[captain]!;

/** Each manager changes captain until the match locks. `saved` holds what was acknowledged last. */
function saveUntilLocked(
  urls: string[],
  { teamId, picks }: Club,
  matchId: string,
  managers: Person[],
) {
  const saved = managers.map((manager) => ({ manager, version: 0, captain: 0 }));
  const locked = Promise.all(
    saved.map(async (last, offset) => {
      for (;;) {
        const captain = (last.version + offset) % picks.length;
        const body = {
          picks,
          modifier: "captain",
          modifierTarget: picks[captain],
          saveId: randomUUID(),
          baseVersion: last.version,
        };
        const reply = await insist(urls, last.manager, "saveLineup", { teamId, matchId, body });
        if (reply.code === "lineup_locked") return;
        expect(reply.body).toMatchObject({ version: last.version + 1 });
        Object.assign(last, { version: reply.body.version, captain });
      }
    }),
  );
  const fewest = () => Math.min(...saved.map(({ version }) => version));
  const moreSaves = () => expect.poll(fewest).toBeGreaterThan(fewest() + 2);
  return { saved, locked, moreSaves };
}

test("with a process killed and connections cut, nothing acknowledged is lost and no lineup is late", async () => {
  const { db, start } = await createDeployment();
  // All three find the database empty, and migrate it at once.
  const [doomed, alsoDoomed, survivor] = await Promise.all([start(), start(), start()]);
  const urls = [doomed.url, alsoDoomed.url, survivor.url];
  const club = await createClub(survivor);
  const { teamId, coach } = club;
  const managers = [
    coach,
    club.player,
    await joinClub(survivor, club.code),
    await joinClub(survivor, club.code),
  ];
  const matchId = await club.addMatch();

  const { saved, locked, moreSaves } = saveUntilLocked(urls, club, matchId, managers);
  await moreSaves();
  await doomed.kill("SIGKILL");
  await moreSaves();
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
  await moreSaves();
  const startsAt = new Date(Date.now() + 2000);
  await insist(urls, coach, "updateEvent", { teamId, eventId: matchId, body: { startsAt } });
  await locked;

  // Holding the standings stops the publish halfway, where its process is then killed.
  let published: Promise<unknown> | undefined;
  await db.transaction().execute(async (tx) => {
    await sql`lock table standings in share mode`.execute(tx);
    const body = { ratings: ratingsFor(club), saveId: randomUUID(), baseVersion: 0 };
    published = insist(urls, coach, "publishRatings", { teamId, matchId, body });
    const waiting = sql`select 1 from pg_locks where relation = 'standings'::regclass and not granted`;
    await expect.poll(async () => (await waiting.execute(tx)).rows).toHaveLength(1);
    await alsoDoomed.kill("SIGKILL");
  });
  expect(await published).toMatchObject({ body: { version: 1 } });

  expect(
    await db.selectFrom("lineups").select("id").where("saved_at", ">=", startsAt).execute(),
  ).toEqual([]);
  const { rows } = await coach.api.getLeaderboard({ teamId });
  for (const { manager, version, captain } of saved) {
    expect((await manager.api.getMatch({ teamId, matchId })).myLineup).toMatchObject({ version });
    expect(rows.find((row) => row.memberId === manager.memberId)).toMatchObject({
      matches: 1,
      total: pointsWith(captain),
    });
  }
});

test("of two admins publishing at once on two processes, one wins whole and the other is told", async () => {
  const { start } = await createDeployment();
  const [first, second] = await Promise.all([start(), start()]);
  const club = await createClub(first);
  const { teamId, coach, player, picks } = club;
  const assistant = await joinClub(second, club.code);
  await coach.api.updateMember({ teamId, memberId: assistant.memberId, body: { isAdmin: true } });
  const matchId = await club.addMatch();
  await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  await club.kickOff(matchId);

  for (let baseVersion = 0; baseVersion < 5; baseVersion++) {
    const votes = [4 + baseVersion, 4.5 + baseVersion];
    const replies = await Promise.all(
      [coach, assistant].map((admin, index) => {
        const ratings = ratingsFor(
          club,
          picks.map(() => votes[index]!),
        );
        return admin.attempt("publishRatings", { teamId, matchId, body: { ratings, baseVersion } });
      }),
    );
    const statuses = replies.map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([200, 412]));
    const [leader] = (await player.api.getLeaderboard({ teamId })).rows;
    expect(leader).toMatchObject({ matches: 1, total: 5 * votes[statuses.indexOf(200)]! });
  }
});

test("mail waits out an SMTP outage, and the log names no address or token", async () => {
  const { db, mailbox, start } = await createDeployment();
  const [first, second] = await Promise.all([start(), start()]);
  const log = () => first.output() + second.output();
  await mailbox.close();

  const { email, sessionToken, api } = await signUp(first);
  await api.getMe();
  await expect.poll(log).toContain("job failed");
  const reopened = await openMailbox(mailbox.port);
  onTestFinished(reopened.close);

  expect((await reopened.nextTo(email)).text).toContain("token=");
  await expect
    .poll(async () => (await sql`select 1 from graphile_worker.jobs`.execute(db)).rows)
    .toEqual([]);
  expect(reopened.allTo(email)).toHaveLength(1);
  expect(log()).toContain('"route":"getMe"');
  for (const secret of [email, sessionToken]) expect(log()).not.toContain(secret);
});

test("a database outage in the middle of a job ends neither the process nor its later jobs", async () => {
  const onRcptTo = vi.fn((_address, _session, accept) => accept()).mockImplementationOnce(() => {});
  const { databaseName, mailbox, start } = await createDeployment({ onRcptTo });
  const running = await start();
  const { attempt } = await signUp(running);
  await expect.poll(() => onRcptTo).toHaveBeenCalled();

  await administer(`alter database ${databaseName} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}'`,
  );
  await expect.poll(() => attempt("getHealth")).toMatchObject({ code: "unavailable" });
  const [, , acceptHeldMail] = onRcptTo.mock.calls[0]!;
  acceptHeldMail();
  await expect.poll(running.output).toContain("restarting the job runner");
  await administer(`alter database ${databaseName} allow_connections true`);

  const newcomer = await signUp(running);
  expect((await mailbox.nextTo(newcomer.email)).text).toContain("token=");
  expect(await running.kill("SIGTERM")).toBe(0);
});

test("a mail whose process was killed is sent minutes later, and one under way is left alone", async () => {
  const onRcptTo = vi.fn();
  const { db, mailbox, start } = await createDeployment({ onRcptTo });
  const doomed = await start();
  const [late, recent] = [await signUp(doomed), await signUp(doomed)];
  await expect.poll(() => onRcptTo).toHaveBeenCalledTimes(2);
  await doomed.kill("SIGKILL");
  onRcptTo.mockImplementation((_address, _session, accept) => accept());

  await sql`update graphile_worker._private_jobs
    set locked_at = now() - interval '4 minutes', locked_by = 'an earlier process'
    where payload->'mail'->>'to' = ${late.email}`.execute(db);
  await start();

  expect((await mailbox.nextTo(late.email)).text).toContain("token=");
  const tries = async () => (await sql`select attempts from graphile_worker.jobs`.execute(db)).rows;
  await expect.poll(tries).toEqual([{ attempts: 1 }]);
  expect(mailbox.allTo(recent.email)).toEqual([]);
});

test("on SIGTERM a request under way is finished before the process ends", async () => {
  const { db, start } = await createDeployment();
  const running = await start();
  const { teamId, coach } = await createClub(running);

  let added: Promise<unknown> | undefined;
  await db.transaction().execute(async (tx) => {
    await sql`lock table memberships in share mode`.execute(tx);
    added = coach.attempt("addMember", { teamId, body: { name: "Ugo Neri" } });
    const waiting = sql`select 1 from pg_locks where relation = 'memberships'::regclass and not granted`;
    await expect.poll(async () => (await waiting.execute(tx)).rows).toHaveLength(1);
    void running.kill("SIGTERM");
    await expect
      .poll(() =>
        fetch(`${running.url}/health`).then(
          () => "open",
          () => "closed",
        ),
      )
      .toBe("closed");
  });

  expect(await added).toMatchObject({ body: { name: "Ugo Neri" } });
  expect(await running.exited).toBe(0);
});
