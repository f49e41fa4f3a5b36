import { PRESETS } from "@fantamates/domain/rules/presets";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { anyModifier, anyPerformance, SEEDED } from "../rules/game-arbitraries";
import { inHours } from "../support/club";
import { createGame } from "../support/game";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function threeMatches(settings: Parameters<typeof createGame>[1]) {
  const game = await createGame(server, settings);
  const first = await game.addMatch(inHours(24));
  const second = await game.addMatch(inHours(48));
  const third = await game.addMatch(inHours(72));
  await game.save(first, { modifier: "captain", modifierTarget: game.forward });
  return { ...game, first, second, third };
}

describe("carry-over", () => {
  const carryOver = { houseRules: { carryOver: true } };

  test("is off by default", async () => {
    const game = await threeMatches(undefined);
    await game.kickOff(game.first, 3);
    await game.kickOff(game.second, 2);
    expect((await game.match(game.second)).myLineup).toBeNull();
  });

  test("brings the latest earlier lineup with its modifier, in whatever order matches are rated", async () => {
    const game = await threeMatches(carryOver);
    await game.save(game.second, { modifier: "gamble", modifierTarget: game.keeper }, game.coach);
    await game.kickOff(game.first, 3);
    await game.kickOff(game.second, 2);
    await game.kickOff(game.third, 1);
    for (const matchId of [game.third, game.first, game.second]) await game.publish(matchId);

    expect((await game.match(game.third)).myLineup).toMatchObject({
      carriedOver: true,
      points: 36,
    });
    expect(await game.table()).toMatchObject([
      { memberId: game.player.memberId, total: 108, matches: 3 },
      { memberId: game.coach.memberId, total: 54, matches: 2 },
    ]);
  });

  test("a pick who has left scores 0", async () => {
    const game = await threeMatches(carryOver);
    await game.kickOff(game.first, 3);
    await game.coach.api.removeMember({ teamId: game.teamId, memberId: game.forward });
    await game.kickOff(game.second, 2);
    await game.publish(game.second, {}, { ratings: game.ratingsWith().slice(0, 4) });
    expect((await game.match(game.second)).points).toBe(24);
  });

  test.each([{ cost: 50 }, { role: "DEF" as const }])(
    "stops once an admin sets %j",
    async (change) => {
      const game = await threeMatches({ ...carryOver, budget: 60 });
      await game.kickOff(game.first, 3);
      await game.publish(game.first);
      await game.coach.api.openTransferWindow({ teamId: game.teamId });
      await game.edit(game.forward, change);
      await game.kickOff(game.second, 2);
      expect((await game.match(game.second)).myLineup).toBeNull();
    },
  );

  test("ignores a cancelled match and the previous season", async () => {
    const game = await threeMatches(carryOver);
    await game.kickOff(game.first, 3);
    await game.publish(game.first);
    await game.coach.api.startSeason({ teamId: game.teamId, body: { label: "2027/28" } });
    await game.save(game.second);
    await game.kickOff(game.second, 2);
    await game.change(game.second, { status: "cancelled" });
    await game.kickOff(game.third, 1);
    expect((await game.match(game.third)).myLineup).toBeNull();
  });

  test("stands in for a lineup that no longer counts, until the lock is undone", async () => {
    const game = await threeMatches(carryOver);
    const own = game.picks.with(2, game.player.memberId);
    await game.save(game.second, { picks: own });
    await game.edit(game.player.memberId, { role: "GK" });
    await game.kickOff(game.first, 3);
    await game.kickOff(game.second, 2);
    expect((await game.match(game.second)).myLineup).toMatchObject({
      carriedOver: true,
      picks: game.picks,
    });

    await game.change(game.second, { startsAt: inHours(48) });
    expect((await game.match(game.second)).myLineup).toMatchObject({
      picks: own,
      needsResave: true,
    });
  });
});

describe("moving prices", () => {
  async function afterOneMatch(thirdMatch: "scheduled" | "cancelled" = "scheduled") {
    const game = await threeMatches({
      budget: 50,
      houseRules: { movingPrices: true, carryOver: true },
    });
    const { teamId, coach } = game;
    const understudies: Record<string, { vote: number }> = {};
    for (const role of ["GK", "DEF", "MID", "MID", "FWD"] as const) {
      const { id } = await coach.api.addMember({ teamId, body: { name: `Second ${role}`, role } });
      understudies[id] = { vote: 4 };
    }
    await game.save(game.second, {}, coach);
    await game.save(game.third, {}, coach);
    await game.change(game.third, { status: thirdMatch });
    await game.kickOff(game.first, 3);
    await game.publish(game.first, understudies);

    const costs = async () => {
      const { members } = await coach.api.listMembers({ teamId });
      return [game.forward, Object.keys(understudies)[0], coach.memberId].map(
        (id) => members.find((member) => member.id === id)?.cost,
      );
    };
    return { ...game, understudies, costs };
  }

  test("move by 2 at the first publication, and not at a correction", async () => {
    const game = await afterOneMatch();
    expect(await game.costs()).toEqual([12, 8, 10]);
    await game.publish(game.first, game.understudies);
    expect(await game.costs()).toEqual([12, 8, 10]);
  });

  test("spare the next match's lineups and those carried over, but not later ones", async () => {
    const game = await afterOneMatch();
    await game.edit(game.coach.memberId, { role: "DEF" });
    expect((await game.match(game.second, game.coach)).needsResave).toBe(false);
    expect((await game.match(game.third, game.coach)).needsResave).toBe(true);

    await game.kickOff(game.second, 2);
    await game.kickOff(game.third, 1);
    expect((await game.match(game.second, game.coach)).myLineup?.carriedOver).toBe(false);
    expect((await game.match(game.third)).myLineup).toMatchObject({
      carriedOver: true,
      totalCost: 50,
    });
  });

  test("reach the lineups of a match that is called off until a new date is found", async () => {
    const game = await afterOneMatch("cancelled");
    await game.change(game.third, { status: "scheduled" });
    expect((await game.match(game.third, game.coach)).needsResave).toBe(true);
  });
});

test("a reserve comes on, keepers' points count, and any role may be picked", async () => {
  const { league } = PRESETS;
  const game = await createGame(server, {
    ...league,
    houseRules: { ...league.houseRules, anyRole: true },
  });
  const { keeper, forward, coach, player } = game;
  const matchId = await game.addMatch();
  await game.save(matchId, {
    picks: game.picks.with(1, coach.memberId),
    reserves: [player.memberId],
    modifier: "captain",
    modifierTarget: keeper,
  });
  await game.kickOff(matchId);
  await game.publish(matchId, {
    [keeper]: { vote: 6.5, goalsConceded: 0, penaltiesSaved: 1 },
    [forward]: { played: false },
    [coach.memberId]: { penaltiesMissed: 1, goalsConceded: 4 },
    [player.memberId]: { vote: 8 },
  });

  expect((await game.match(matchId)).myLineup).toMatchObject({
    substitutions: [{ out: forward, in: player.memberId }],
    modifierEffect: 5.3,
    points: 38.8,
  });
});

test("correcting ratings gives the points that publishing them right would have", async () => {
  const houseRules = { ...PRESETS.league.houseRules, movingPrices: false };
  const game = await createGame(server, { ...PRESETS.league, houseRules });
  const rated = [...game.picks, game.player.memberId];
  const anyRatings = fc.record(Object.fromEntries(rated.map((id) => [id, anyPerformance])));

  const sameEitherWay = fc.asyncProperty(
    anyRatings,
    anyRatings,
    anyModifier,
    async (wrong, right, modifier) => {
      async function outcomeOf(...publications: (typeof right)[]) {
        const matchId = await game.addMatch();
        await game.save(matchId, {
          reserves: [game.player.memberId],
          modifier,
          modifierTarget: game.midfielder,
        });
        await game.kickOff(matchId);
        const before = await game.stats(game.player.memberId);
        for (const ratings of publications) await game.publish(matchId, ratings);
        const after = await game.stats(game.player.memberId);
        return {
          lineup: (await game.match(matchId)).myLineup,
          tenthsGained: Math.round(10 * (after.fantasyTotal - before.fantasyTotal)),
          goalsGained: after.goals - before.goals,
        };
      }
      expect(await outcomeOf(wrong, right)).toEqual(await outcomeOf(right));
    },
  );
  await fc.assert(sameEitherWay, { ...SEEDED, numRuns: 12 });
});
