import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { inHours } from "../support/club";
import { createGame } from "../support/game";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function lockedMatch(modifier: "captain" | "gamble" = "captain") {
  const game = await createGame(server);
  const matchId = await game.addMatch();
  await game.save(matchId, { modifier, modifierTarget: game.forward });
  await game.save(matchId, {}, game.coach);
  await game.coach.api.setCallups({
    teamId: game.teamId,
    matchId,
    body: { memberIds: game.picks },
  });
  await game.kickOff(matchId);
  return { ...game, matchId };
}

describe("publishing", () => {
  test("scores every lineup and shows the arithmetic", async () => {
    const { matchId, ...game } = await lockedMatch();
    const result = { goalsFor: 5, goalsAgainst: 3 };
    await game.publish(
      matchId,
      { [game.forward]: { vote: 6.5, goals: 1, assists: 1, yellow: true } },
      { result },
    );

    const match = await game.match(matchId);
    const summary = { status: "scored", result, points: 44, rank: 1, managerCount: 2 };
    expect(match).toMatchObject({
      ...summary,
      average: 39,
      ratingsVersion: 1,
      myLineup: { modifierEffect: 10, points: 44 },
      managers: [
        { memberId: game.player.memberId, points: 44, rank: 1 },
        { memberId: game.coach.memberId, points: 34, rank: 2 },
      ],
    });
    expect(match.ratings[0]).toEqual({
      memberId: game.forward,
      played: true,
      vote: 6.5,
      fantaScore: 10,
      bonuses: [
        { kind: "goal", count: 1, points: 3 },
        { kind: "assist", count: 1, points: 1 },
        { kind: "yellow", count: 1, points: -0.5 },
      ],
    });
    expect((await game.player.api.listMatches({ teamId: game.teamId })).matches).toMatchObject([
      summary,
    ]);
  });

  test("needs a kickoff, everyone called up, and a vote for whoever played", async () => {
    const { matchId, ...game } = await lockedMatch();
    const cancelled = await game.addMatch(inHours(-1));
    await game.change(cancelled, { status: "cancelled" });
    const outsider = (await createGame(server)).forward;

    const refusals = await Promise.all([
      game.tryPublish(await game.addMatch()),
      game.tryPublish(cancelled),
      game.tryPublish(matchId, { ratings: game.ratingsWith().slice(1) }),
      game.tryPublish(matchId, {
        ratings: game.ratingsWith({ [game.keeper]: { vote: undefined } }),
      }),
      game.tryPublish(matchId, { ratings: game.ratingsWith({ [game.keeper]: { vote: 6.2 } }) }),
      game.tryPublish(matchId, { ratings: game.ratingsWith({ [outsider]: {} }) }),
    ]);
    expect(refusals.map(({ status, code }) => `${status} ${code}`)).toEqual([
      "409 match_not_started",
      "409 match_cancelled",
      "422 rating_missing",
      "422 rating_needs_vote",
      "400 invalid_input",
      "404 member_not_found",
    ]);
    expect(await game.match(matchId)).toMatchObject({ status: "locked", ratings: [] });
  });

  test("someone who did not play scores 0, loses a Gamble and adds nothing to stats", async () => {
    const { matchId, ...game } = await lockedMatch("gamble");
    await game.publish(matchId, { [game.forward]: { played: false, vote: 8, goals: 2 } });
    expect((await game.match(matchId)).myLineup).toMatchObject({ modifierEffect: -3, points: 21 });
    expect(await game.stats(game.forward)).toMatchObject({
      matchesPlayed: 0,
      goals: 0,
      recentScores: [null],
    });
  });

  test("the largest input that is allowed fits", async () => {
    const scoring = {
      goal: 10,
      keeperGoal: 10,
      assist: 10,
      ownGoal: 10,
      penaltySaved: 10,
      penaltyMissed: 10,
    };
    const game = await createGame(server, { scoring, modifiers: { captainMultiplier: 3 } });
    const matchId = await game.addMatch();
    await game.save(matchId, { modifier: "captain", modifierTarget: game.forward });
    await game.kickOff(matchId);
    const most = {
      vote: 10,
      goals: 30,
      assists: 30,
      ownGoals: 30,
      penaltiesSaved: 30,
      penaltiesMissed: 30,
    };
    await game.publish(matchId, Object.fromEntries(game.picks.map((id) => [id, most])));
    expect((await game.table())[0]?.total).toBe(7 * 1510);
  });
});

describe("correcting", () => {
  test("recomputes, keeps the result, refuses a stale version and ignores a repeat", async () => {
    const { matchId, ...game } = await lockedMatch();
    const first = {
      saveId: randomUUID(),
      baseVersion: 0,
      result: { goalsFor: 1, goalsAgainst: 0 },
    };
    await game.publish(matchId, {}, first);
    await game.publish(matchId, { [game.forward]: { vote: 8 } }, { baseVersion: 1 });

    expect((await game.tryPublish(matchId, { baseVersion: 1 })).status).toBe(412);
    expect(await game.publish(matchId, {}, first)).toEqual({ version: 1 });
    expect(await game.match(matchId)).toMatchObject({
      points: 40,
      ratingsVersion: 2,
      result: first.result,
    });
    expect((await game.table()).map(({ total }) => total)).toEqual([40, 32]);
  });

  test("goes by the settings and roles of kickoff", async () => {
    const { matchId, teamId, ...game } = await lockedMatch();
    await game.edit(game.keeper, { role: "FWD" });
    await game.publish(matchId);
    await game.coach.api.openTransferWindow({ teamId });
    const body = { scoring: { keeperGoal: 9 }, modifiers: { captainMultiplier: 3 } };
    await game.coach.api.updateSettings({ teamId, body });

    await game.publish(matchId, { [game.keeper]: { goals: 1 } });
    expect(await game.match(matchId)).toMatchObject({
      points: 40,
      modifiers: { captainMultiplier: 2 },
    });
    const sheet = await game.coach.api.getRatingsSheet({ teamId, matchId });
    expect(sheet.scoring.keeperGoal).toBe(4);
    expect(sheet.players.find(({ id }) => id === game.keeper)?.role).toBe("GK");
  });

  test("a player added later is called up and keeps the role of their first rating", async () => {
    const { matchId, teamId, ...game } = await lockedMatch();
    const guest = await game.coach.api.addMember({ teamId, body: { name: "Guest", role: "GK" } });
    await game.publish(matchId, { [guest.id]: {} });
    await game.edit(guest.id, { role: "FWD" });
    await game.publish(matchId, { [guest.id]: { goals: 1 } });

    const match = await game.match(matchId);
    expect(match.callups).toContain(guest.id);
    expect(match.ratings[0]).toMatchObject({ memberId: guest.id, fantaScore: 10 });
  });

  test("keeps the rating of someone who has since left", async () => {
    const { matchId, teamId, ...game } = await lockedMatch();
    await game.publish(matchId);
    await game.coach.api.removeMember({ teamId, memberId: game.forward });
    await game.publish(matchId, {}, { ratings: game.ratingsWith().slice(0, 4) });
    expect((await game.match(matchId)).points).toBe(36);
  });
});

test("a match still names staff who took part in it and have since left", async () => {
  const { teamId, coach, player, ...game } = await createGame(server);
  const physio = await coach.api.addMember({ teamId, body: { name: "Ada Neri", isStaff: true } });
  await game.edit(player.memberId, { isStaff: true });
  const matchId = await game.addMatch();
  await game.save(matchId);
  await coach.api.setCallups({ teamId, matchId, body: { memberIds: [physio.id] } });
  await game.kickOff(matchId);
  const staff = [player.memberId, physio.id];
  for (const memberId of staff) await coach.api.removeMember({ teamId, memberId });

  const { managers, callups, people } = await game.match(matchId, coach);
  expect([...managers.map(({ memberId }) => memberId), ...callups]).toEqual(staff);
  expect(people.map(({ id }) => id)).toEqual(expect.arrayContaining(staff));
});

test("Underdog goes by the cost when the lineup was saved", async () => {
  const game = await createGame(server);
  const matchId = await game.addMatch();
  const underdog = { modifier: "underdog", modifierTarget: game.forward } as const;
  await game.edit(game.forward, { cost: 5 });
  await game.save(matchId, underdog);
  await game.edit(game.forward, { cost: 12 });
  await game.save(matchId, underdog, game.coach);
  await game.kickOff(matchId);
  await game.publish(matchId, { [game.forward]: { vote: 7 } });

  expect((await game.match(matchId)).myLineup).toMatchObject({ targetCost: 5, points: 34 });
  expect((await game.match(matchId, game.coach)).myLineup).toMatchObject({
    targetCost: 12,
    points: 31,
  });
});

test("a scored match counts for nothing while cancelled, and cannot move to the future", async () => {
  const { matchId, teamId, ...game } = await lockedMatch();
  await game.publish(matchId);
  const moved = await game.coach.attempt("updateEvent", {
    teamId,
    eventId: matchId,
    body: { startsAt: inHours(1) },
  });
  expect(moved.status).toBe(409);

  await game.change(matchId, { status: "cancelled" });
  expect(await game.match(matchId)).toMatchObject({
    points: null,
    ratings: [],
    myLineup: { points: null },
  });
  expect((await game.table())[0]).toMatchObject({ total: 0, matches: 0 });

  await game.change(matchId, { status: "scheduled" });
  expect(await game.match(matchId)).toMatchObject({ status: "scored", points: 36 });
  expect((await game.table())[0]).toMatchObject({ total: 36, matches: 1 });

  await game.coach.api.deleteEvent({ teamId, eventId: matchId });
  expect((await game.table())[0]).toMatchObject({ total: 0, matches: 0 });
  expect((await game.stats(game.forward)).matchesPlayed).toBe(0);
});
