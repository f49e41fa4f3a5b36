import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { describe, expect, test } from "vitest";

import { inHours, joinClub, type Person } from "../support/club";
import { createGame } from "../support/game";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function noticesOf({ user }: Person, kind: string) {
  const rows = await server.db
    .selectFrom("notifications")
    .select("notice")
    .where("user_id", "=", user.id)
    .execute();
  return rows.map((row) => row.notice).filter((notice) => notice.kind === kind);
}

describe("saving", () => {
  test("stores the lineup and counts its versions", async () => {
    const game = await createGame(server);
    const matchId = await game.addMatch();
    expect(await game.save(matchId, { baseVersion: 0 })).toEqual({ version: 1, totalCost: 50 });
    await game.save(matchId, { modifier: "captain", modifierTarget: game.forward });

    expect(await game.match(matchId)).toMatchObject({
      status: "scheduled",
      lineupStatus: "saved",
      points: null,
      myLineup: { picks: game.picks, version: 2, modifierTarget: game.forward, points: null },
    });
  });

  test("names the rule that a lineup breaks, and stores nothing", async () => {
    const game = await createGame(server);
    const { picks, keeper, forward, coach, player } = game;
    const matchId = await game.addMatch();
    await game.edit(player.memberId, { role: "GK" });
    await game.edit(coach.memberId, { isStaff: true });
    const instead = (id: string) => ({ picks: [...picks.slice(0, 4), id] });

    const refusals = await Promise.all([
      game.trySave(matchId, { picks: picks.slice(1) }),
      game.trySave(matchId, instead(keeper)),
      game.trySave(matchId, instead(player.memberId)),
      game.trySave(matchId, instead(coach.memberId)),
      game.trySave(matchId, instead((await createGame(server)).forward)),
      game.trySave(matchId, { modifier: "captain", modifierTarget: player.memberId }),
      game.trySave(matchId, { reserves: [player.memberId] }),
    ]);
    await game.edit(keeper, { cost: 25 });
    await game.edit(forward, { cost: 50 });
    const overspent = await game.trySave(matchId);

    expect([...refusals, overspent].map(({ status, code }) => `${status} ${code}`)).toEqual([
      "422 lineup_size",
      "422 lineup_repeated",
      "422 lineup_slots",
      "422 lineup_unavailable",
      "422 lineup_unavailable",
      "422 lineup_target",
      "422 lineup_reserves",
      "422 lineup_budget",
    ]);
    expect(overspent.body.error.message).toBe("The lineup is 5 over the budget.");
    expect((await game.match(matchId)).myLineup).toBeNull();
  });

  test("a stale version gets 412 with the lineup that it would replace", async () => {
    const game = await createGame(server);
    const matchId = await game.addMatch();
    await game.save(matchId);
    const { status, body } = await game.trySave(matchId, { baseVersion: 0 });
    expect(status).toBe(412);
    expect(body.error.details).toMatchObject({ version: 1, lineup: { picks: game.picks } });
  });

  test("a save's id may be any text", async () => {
    const { addMatch, save } = await createGame(server);
    const matchId = await addMatch();
    const versionOf = async (saveId: string) => (await save(matchId, { saveId })).version;
    expect([
      await versionOf("save-1"),
      await versionOf("save-2"),
      await versionOf("save-1"),
    ]).toEqual([1, 2, 1]);
  });

  test("a repeat gets its first answer, after later saves and after kickoff", async () => {
    const game = await createGame(server);
    const matchId = await game.addMatch();
    const first = { saveId: randomUUID(), baseVersion: 0 };
    const answer = await game.save(matchId, first);
    await game.save(matchId, {
      saveId: randomUUID(),
      modifier: "gamble",
      modifierTarget: game.keeper,
    });
    expect(await game.save(matchId, first)).toEqual(answer);
    await game.kickOff(matchId);
    expect(await game.save(matchId, first)).toEqual(answer);
    expect((await game.match(matchId)).myLineup).toMatchObject({ version: 2, modifier: "gamble" });
  });
});

test("the builder has form, call-up, who is out and the previous lineup", async () => {
  const game = await createGame(server);
  const { teamId, coach, player, forward } = game;
  const [played, matchId] = [await game.addMatch(), await game.addMatch()];
  await game.save(played, { modifier: "captain", modifierTarget: forward });
  await game.kickOff(played);
  await game.publish(played, { [forward]: { vote: 7, goals: 1 } });
  await coach.api.setCallups({ teamId, matchId, body: { memberIds: [forward] } });
  await player.api.setAvailability({
    teamId,
    eventId: matchId,
    memberId: player.memberId,
    body: { answer: "out" },
  });
  await game.edit(coach.memberId, { isStaff: true });

  const { players, previousLineup } = await player.api.getLineupBuilder({ teamId, matchId });
  const find = (id: string) => players.find((candidate) => candidate.id === id);
  expect(find(forward)).toMatchObject({ form: 10, calledUp: true, isOut: false });
  expect(find(player.memberId)).toMatchObject({ form: null, calledUp: false, isOut: true });
  expect(find(coach.memberId)).toBeUndefined();
  expect(previousLineup).toEqual({
    picks: game.picks,
    reserves: [],
    modifier: "captain",
    modifierTarget: forward,
  });
});

describe("the lock", () => {
  test("lineups are secret until kickoff; admins see only who has saved", async () => {
    const game = await createGame(server);
    const { teamId, coach, player } = game;
    const matchId = await game.addMatch();
    await game.save(matchId);

    expect((await game.match(matchId)).managers).toEqual([]);
    expect(await game.match(matchId, coach)).toMatchObject({
      myLineup: null,
      managers: [{ memberId: player.memberId }],
    });
    expect(await coach.api.listLineups({ teamId, matchId })).toEqual({ lineups: [] });
    await game.kickOff(matchId);
    expect((await coach.api.listLineups({ teamId, matchId })).lineups).toMatchObject([
      { memberId: player.memberId, picks: game.picks },
    ]);
  });

  test("comes with time alone, and a late save says whether an earlier one stands", async () => {
    const game = await createGame(server);
    const matchId = await game.addMatch();
    await game.save(matchId);
    await game.change(matchId, { startsAt: new Date(Date.now() + 200).toISOString() });
    await sleep(210);

    const { matches } = await game.player.api.listMatches({ teamId: game.teamId });
    expect(matches).toMatchObject([{ status: "locked", lineupStatus: "locked", points: null }]);
    const late = [await game.trySave(matchId), await game.trySave(matchId, {}, game.coach)];
    expect(
      late.map(({ status, body }) => [status, body.error.details.earlierLineupStands]),
    ).toEqual([
      [409, true],
      [409, false],
    ]);
  });

  test("is undone when the match moves to the future, and the team is told", async () => {
    const game = await createGame(server);
    const matchId = await game.addMatch();
    await game.save(matchId);
    await game.kickOff(matchId);
    await game.change(matchId, { startsAt: inHours(24) });

    expect(await game.match(matchId)).toMatchObject({ status: "scheduled", lineupStatus: "saved" });
    expect(await game.save(matchId, { baseVersion: 1 })).toMatchObject({ version: 2 });
    expect(await noticesOf(game.player, "match_reopened")).toHaveLength(1);

    await game.coach.api.updateSettings({ teamId: game.teamId, body: { scoring: { goal: 5 } } });
    await game.kickOff(matchId);
    await game.publish(matchId, { [game.forward]: { goals: 1 } });
    expect((await game.match(matchId)).points).toBe(35);
  });

  test("lets no save in late, and scores each manager's last accepted one", async () => {
    const game = await createGame(server);
    const { picks } = game;
    const managers = await Promise.all(
      Array.from({ length: 6 }, () => joinClub(server, game.code)),
    );
    const matchId = await game.addMatch();
    const captainOn = (turn: number) => ({
      modifier: "captain" as const,
      modifierTarget: picks[turn % 5],
    });
    await Promise.all(managers.map((manager) => game.save(matchId, captainOn(0), manager)));
    const kickoff = new Date(Date.now() + 700);
    await game.change(matchId, { startsAt: kickoff.toISOString() });

    async function saveUntilLocked(manager: Person) {
      for (let turn = 1; ; turn++) {
        const sentAt = new Date();
        const { status } = await game.trySave(matchId, captainOn(turn), manager);
        if (status === 409) return turn - 1;
        expect([status, sentAt < kickoff]).toEqual([200, true]);
      }
    }
    async function publishAtOnce() {
      const ratings = picks.map((memberId, at) => ({ memberId, played: true, vote: 4 + at }));
      while ((await game.tryPublish(matchId, { ratings })).code === "match_not_started");
    }
    const [, ...lastTurns] = await Promise.all([publishAtOnce(), ...managers.map(saveUntilLocked)]);

    const scored = await Promise.all(managers.map((manager) => game.match(matchId, manager)));
    expect(scored.map(({ myLineup }) => myLineup)).toMatchObject(
      lastTurns.map((turn) => ({ version: turn + 1, points: 30 + 4 + (turn % 5) })),
    );
    const late = server.db.selectFrom("lineups").select("id").where("event_id", "=", matchId);
    expect(await late.where("saved_at", ">=", kickoff).execute()).toEqual([]);
  });
});

describe("a change after the save", () => {
  async function savedTwice() {
    const game = await createGame(server);
    const [first, second] = [await game.addMatch(inHours(24)), await game.addMatch(inHours(48))];
    await game.save(first);
    await game.save(second);
    return { ...game, first, second };
  }

  test("flags only lineups that it breaks, tells the owner once, and can be taken back", async () => {
    const game = await savedTwice();
    await game.edit(game.forward, { cost: 50 });
    expect((await game.match(game.first)).needsResave).toBe(false);

    await game.edit(game.keeper, { cost: 30 });
    await game.edit(game.keeper, { cost: 31 });
    expect((await game.match(game.first)).needsResave).toBe(true);
    expect(await noticesOf(game.player, "lineup_needs_resave")).toMatchObject([
      { event: { id: game.first }, count: 2 },
    ]);

    await game.edit(game.keeper, { cost: 20 });
    expect((await game.match(game.first)).needsResave).toBe(false);
  });

  test("a broken lineup scores in the first match to lock, and in no later one", async () => {
    const game = await savedTwice();
    await game.edit(game.forward, { role: "DEF" });
    await game.kickOff(game.first, 2);
    await game.kickOff(game.second, 1);
    await game.publish(game.second);
    await game.publish(game.first);

    expect(await game.match(game.first)).toMatchObject({ points: 30, lineupVoided: false });
    expect(await game.match(game.second)).toMatchObject({
      points: 0,
      myLineup: null,
      lineupVoided: true,
    });
    expect((await game.table())[0]).toMatchObject({ total: 30, matches: 1 });
  });

  test("so it does when both kickoffs pass with nobody looking", async () => {
    const game = await savedTwice();
    await game.edit(game.forward, { role: "DEF" });
    await game.change(game.second, { startsAt: new Date(Date.now() + 600).toISOString() });
    const { startsAt } = await game.match(game.second);
    await game.change(game.first, { startsAt: new Date(Date.parse(startsAt) - 1).toISOString() });
    await sleep(610);

    const { matches } = await game.player.api.listMatches({ teamId: game.teamId });
    expect(matches.map((match) => match.lineupStatus).sort()).toEqual(["locked", "none"]);
  });

  test("a cancelled match does not use up that grace", async () => {
    const game = await savedTwice();
    await game.edit(game.forward, { role: "DEF" });
    await game.kickOff(game.first, 2);
    await game.change(game.first, { status: "cancelled" });
    await game.kickOff(game.second, 1);
    expect((await game.match(game.second)).lineupStatus).toBe("locked");
  });

  test("saving again clears the flag", async () => {
    const game = await savedTwice();
    await game.edit(game.midfielder, { role: "DEF" });
    await game.save(game.second, { picks: game.picks.with(2, game.player.memberId) });
    await game.kickOff(game.first, 2);
    expect((await game.match(game.second)).needsResave).toBe(false);
    await game.kickOff(game.second, 1);
    expect((await game.match(game.second)).lineupStatus).toBe("locked");
  });

  test("the wrong size counts as no lineup at once", async () => {
    const game = await savedTwice();
    const body = { lineupSize: 4, roleSlots: { GK: 1, DEF: 1, MID: 1, FWD: 1 } };
    await game.coach.api.updateSettings({ teamId: game.teamId, body });
    await game.kickOff(game.first);
    expect(await game.match(game.first)).toMatchObject({
      lineupStatus: "none",
      lineupVoided: true,
    });
  });

  test("a pick who left is flagged, and scores 0 unless rated", async () => {
    const game = await savedTwice();
    await game.coach.api.removeMember({ teamId: game.teamId, memberId: game.forward });
    const flagged = await game.match(game.second);
    expect(flagged.needsResave).toBe(true);
    expect(flagged.people.map(({ id }) => id)).toContain(game.forward);

    await game.kickOff(game.first, 2);
    await game.kickOff(game.second, 1);
    await game.publish(game.first);
    await game.publish(game.second, {}, { ratings: game.ratingsWith().slice(0, 4) });
    expect((await game.match(game.first)).points).toBe(30);
    expect((await game.match(game.second)).points).toBe(24);
  });

  test("a removed manager keeps their locked lineup, and their open one is ignored", async () => {
    const game = await savedTwice();
    await game.kickOff(game.first, 2);
    await game.coach.api.removeMember({ teamId: game.teamId, memberId: game.player.memberId });
    expect((await game.match(game.second, game.coach)).managers).toEqual([]);
    await game.kickOff(game.second, 1);
    await game.publish(game.first);
    await game.publish(game.second);
    expect((await game.table())[0]).toMatchObject({ total: 30, matches: 1, active: false });
  });
});
