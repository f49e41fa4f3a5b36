import { expect, test } from "vitest";

import { inHours } from "../support/club";
import { createGame, type Game } from "../support/game";
import { startTestServer } from "../support/server";

const server = await startTestServer();

/** The joiner, `player`, turns out to be the roster's `midfielder`. */
async function link({ teamId, coach, player, midfielder }: Game) {
  await coach.api.linkMember({ teamId, memberId: player.memberId, body: { playerId: midfielder } });
}

test("locked matches keep both ratings and their points, and stats count one a match", async () => {
  const game = await createGame(server);
  const { midfielder, picks } = game;
  const joiner = game.player.memberId;
  const [both, joinerOnly] = [await game.addMatch(), await game.addMatch()];
  await game.save(both, { picks: picks.with(3, joiner) });
  await game.kickOff(both, 2);
  await game.kickOff(joinerOnly, 1);
  await game.publish(both, { [joiner]: { vote: 9 }, [midfielder]: { vote: 7 } });
  await game.publish(joinerOnly, { [joiner]: { vote: 8 }, [midfielder]: { played: false } });
  await link(game);

  const stats = { matchesPlayed: 2, recentScores: [7, 8], fantasyTotal: 34 };
  expect(await game.stats(midfielder)).toMatchObject(stats);
  expect((await game.table()).map(({ memberId }) => memberId)).toEqual([
    midfielder,
    game.coach.memberId,
  ]);

  await game.publish(both, { [midfielder]: { vote: 7 } });
  expect(await game.stats(midfielder)).toMatchObject(stats);
  expect((await game.match(both)).myLineup).toMatchObject({
    picks: picks.with(3, joiner),
    points: 34,
  });
});

test("an open lineup follows the claim, and one that held both is a pick short", async () => {
  const game = await createGame(server);
  const { midfielder, picks, coach } = game;
  const joiner = game.player.memberId;
  const matchId = await game.addMatch();
  await game.save(matchId, {
    picks: picks.with(2, joiner),
    modifier: "captain",
    modifierTarget: joiner,
  });
  await game.save(matchId, { picks: picks.with(3, joiner) }, coach);
  await link(game);

  expect((await game.match(matchId)).myLineup).toMatchObject({
    picks,
    modifierTarget: midfielder,
    needsResave: false,
  });
  expect((await game.match(matchId, coach)).myLineup).toMatchObject({
    picks: picks.toSpliced(3, 1),
    needsResave: true,
  });
  await game.kickOff(matchId);
  expect((await game.match(matchId, coach)).lineupVoided).toBe(true);
});

test("a save that arrives after the claim names the joiner by who they are now", async () => {
  const game = await createGame(server);
  const { midfielder, picks, coach } = game;
  const joiner = game.player.memberId;
  const matchId = await game.addMatch();
  await link(game);

  await expect(game.save(matchId, { picks: picks.with(3, joiner) }, coach)).rejects.toThrow(
    "lineup_size",
  );
  await game.save(
    matchId,
    { picks: picks.with(2, joiner), modifier: "captain", modifierTarget: joiner },
    coach,
  );
  expect((await game.match(matchId, coach)).myLineup).toMatchObject({
    picks,
    modifierTarget: midfielder,
  });
});

test("a match still names a candidate who was claimed after it, and then left", async () => {
  const game = await createGame(server);
  const { teamId, coach, player } = game;
  const matchId = await game.addMatch();
  await game.kickOff(matchId);
  await game.publish(matchId, { [player.memberId]: { vote: 8 } });
  const { id: playerId } = await coach.api.addMember({ teamId, body: { name: "Listed Late" } });
  await coach.api.linkMember({ teamId, memberId: player.memberId, body: { playerId } });
  await coach.api.removeMember({ teamId, memberId: playerId });

  const { vote } = await coach.api.getMatchStories({ teamId, matchId });
  const { people } = await game.match(matchId, coach);
  expect(vote.candidates).toContain(playerId);
  expect(people.map(({ id }) => id)).toEqual(expect.arrayContaining(vote.candidates));
});

test("a lineup from before the claim is offered again, and carried over, under the new name", async () => {
  const game = await createGame(server, { houseRules: { carryOver: true } });
  const { teamId, picks, player } = game;
  const [before, matchId] = [await game.addMatch(inHours(1)), await game.addMatch()];
  await game.save(before, { picks: picks.with(2, player.memberId) });
  await game.kickOff(before, 2);
  await link(game);

  expect((await player.api.getLineupBuilder({ teamId, matchId })).previousLineup?.picks).toEqual(
    picks,
  );
  await game.kickOff(matchId, 1);
  expect((await game.match(matchId)).myLineup).toMatchObject({ picks, carriedOver: true });
});
