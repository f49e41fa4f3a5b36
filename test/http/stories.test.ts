import { describe, expect, test } from "vitest";

import { joinClub, type Person } from "../support/club";
import { createGame } from "../support/game";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function gameWithMatch() {
  const game = await createGame(server);
  const key = { teamId: game.teamId, matchId: await game.addMatch() };
  return {
    ...game,
    ...key,
    vote: async (who: Person, memberId: string) => {
      const { status, code } = await who.attempt("castVote", { ...key, body: { memberId } });
      return code ?? status;
    },
    stories: (who: Person = game.player) => who.api.getMatchStories(key),
  };
}

describe("the player-of-the-match vote", () => {
  test("runs for two days from kickoff, among the others who took part", async () => {
    const { matchId, player, forward, ...game } = await gameWithMatch();
    expect(await game.vote(player, forward)).toBe("match_not_started");
    await game.kickOff(matchId, 47.9);
    expect(await game.vote(player, player.memberId)).toBe("vote_for_self");
    expect(await game.vote(player, game.coach.memberId)).toBe(204);
    await game.publish(matchId);
    expect(await game.vote(player, game.coach.memberId)).toBe("vote_not_a_candidate");
    await game.kickOff(matchId, 48);
    expect(await game.vote(player, forward)).toBe("vote_closed");
  });

  test("is one secret vote a member, and changes no score", async () => {
    const { matchId, teamId, coach, player, forward, keeper, ...game } = await gameWithMatch();
    await game.save(matchId);
    await game.kickOff(matchId);
    await game.publish(matchId);
    await game.vote(player, keeper);
    await game.vote(player, forward);
    await game.vote(await joinClub(server, game.code, "Enzo Riva"), forward);
    const favourite = async () =>
      (await coach.api.getSeasonStories({ teamId })).awards.find(
        ({ kind }) => kind === "favourite",
      );

    expect((await game.stories()).vote.myVote).toBe(forward);
    expect((await game.stories(coach)).vote).toMatchObject({
      myVote: null,
      votesCast: 2,
      winners: null,
    });
    expect(await favourite()).toBeUndefined();

    await game.vote(coach, keeper);
    await game.kickOff(matchId, 49);
    expect((await game.stories()).vote.winners).toEqual({ memberIds: [forward], value: 2 });
    expect(await favourite()).toMatchObject({ memberIds: [forward], value: 1 });
    expect((await game.match(matchId)).points).toBe(30);
  });

  test("sets aside early votes for someone who turns out not to have played", async () => {
    const { matchId, teamId, coach, player, forward, keeper, ...game } = await gameWithMatch();
    await game.kickOff(matchId);
    await game.vote(player, forward);
    await game.vote(await joinClub(server, game.code, "Enzo Riva"), forward);
    await game.vote(coach, keeper);
    await game.publish(matchId, { [forward]: { played: false } });
    const whileOpen = await game.stories();
    await game.kickOff(matchId, 49);

    const winners = { memberIds: [keeper], value: 1 };
    expect((await game.stories()).vote.winners).toEqual(winners);
    expect((await coach.api.getSeasonStories({ teamId })).awards).toContainEqual({
      kind: "favourite",
      ...winners,
    });
    expect(whileOpen.vote).toMatchObject({ myVote: null, votesCast: 1 });
  });
});

test("the most picked player shows from kickoff, and the best lineup once scored", async () => {
  const { matchId, coach, player, forward, picks, ...game } = await gameWithMatch();
  await game.save(matchId);
  await game.save(
    matchId,
    { picks: picks.with(2, coach.memberId).with(3, player.memberId) },
    coach,
  );
  expect(await game.stories(coach)).toMatchObject({ mostPicked: null, bestLineup: null });

  await game.kickOff(matchId);
  await game.publish(matchId, {
    [forward]: { goals: 2 },
    [coach.memberId]: { vote: 8 },
    [picks[3]!]: { vote: 5 },
  });
  const { mostPicked, bestLineup } = await game.stories();
  expect(mostPicked?.memberIds.toSorted()).toEqual(
    [game.keeper, game.defender, forward].toSorted(),
  );
  expect(bestLineup).toMatchObject({
    modifier: "captain",
    modifierTarget: forward,
    modifierEffect: 12,
    points: 50,
  });
  expect(bestLineup?.picks.toSorted()).toEqual(picks.with(3, coach.memberId).toSorted());
});

test("a season has its tables, its race, and awards by the team's own months", async () => {
  const game = await createGame(server);
  const { teamId, coach, player, forward, keeper } = game;
  async function play(startsAt: string, winner: Person, scorer: string, goals: number) {
    const matchId = await game.addMatch();
    for (const who of [coach, player]) await game.save(matchId, {}, who);
    await game.save(matchId, { modifier: "captain", modifierTarget: scorer }, winner);
    await game.change(matchId, { startsAt });
    await game.publish(matchId, { [scorer]: { goals } });
  }
  await play("2025-10-31T22:30:00Z", player, keeper, 1);
  await play("2025-10-31T23:30:00Z", coach, forward, 2);

  const { people, race, awards, months } = await player.api.getSeasonStories({ teamId });
  expect(people.find(({ id }) => id === forward)).toMatchObject({
    matchesPlayed: 2,
    goals: 2,
    average: 9,
  });
  expect(race.managers).toEqual([
    { memberId: coach.memberId, gaps: [-10, 0] },
    { memberId: player.memberId, gaps: [0, -2] },
  ]);
  expect(awards).toEqual([
    { kind: "manager", memberIds: [coach.memberId], value: 82 },
    { kind: "player", memberIds: [forward], value: 18 },
    { kind: "scorer", memberIds: [forward], value: 2 },
    { kind: "average", memberIds: [forward], value: 9 },
    { kind: "bestMatch", memberIds: [coach.memberId], value: 48 },
  ]);
  expect(months).toMatchObject([
    {
      month: "2025-11",
      finished: true,
      awards: [{ memberIds: [coach.memberId] }, { memberIds: [forward] }],
    },
    {
      month: "2025-10",
      finished: true,
      awards: [{ memberIds: [player.memberId] }, { memberIds: [keeper] }],
    },
  ]);
});
