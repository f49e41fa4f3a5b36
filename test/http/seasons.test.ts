import { expect, test } from "vitest";

import { createClub } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const body = { label: "2027/28" };

/** The coach captains the keeper and the player the forward, so those two votes settle the title. */
async function seasonOfOneMatch() {
  const club = await createClub(server);
  const { coach, player, teamId, picks } = club;
  const matchId = await club.addMatch();
  for (const [{ api }, modifierTarget] of [
    [coach, picks[0]],
    [player, picks[4]],
  ] as const)
    await api.saveLineup({ teamId, matchId, body: { picks, modifier: "captain", modifierTarget } });
  await club.kickOff(matchId);

  const rate = (keeper: number, forward: number) => {
    const votes = [keeper, 6, 6, 6, forward];
    const ratings = picks.map((memberId, at) => ({ memberId, played: true, vote: votes[at] }));
    return coach.api.publishRatings({ teamId, matchId, body: { ratings } });
  };
  return { ...club, matchId, rate };
}

test("a new season waits until every match is rated or cancelled", async () => {
  const { coach, teamId, matchId } = await seasonOfOneMatch();
  expect((await coach.attempt("startSeason", { teamId, body })).status).toBe(409);
  await coach.api.updateEvent({ teamId, eventId: matchId, body: { status: "cancelled" } });
  await coach.api.startSeason({ teamId, body });

  expect((await coach.attempt("startSeason", { teamId, body })).code).toBe("season_label_taken");
  expect((await coach.api.listSeasons({ teamId })).seasons).toMatchObject([
    { label: "2027/28", isCurrent: true },
    { label: "2026/27", isCurrent: false, scoredMatches: 0, champion: null },
  ]);
});

test("it keeps the roster, takes coming events, unlocks prices and empties the table", async () => {
  const { coach, player, team, teamId, picks, matchId, addMatch, rate } = await seasonOfOneMatch();
  await rate(6, 8);
  const coming = await addMatch();
  await coach.api.startSeason({ teamId, body });

  expect((await player.api.listEvents({ teamId })).events).toMatchObject([{ id: coming }]);
  expect((await player.api.getLeaderboard({ teamId })).rows).toMatchObject([
    { total: 0 },
    { total: 0 },
  ]);
  await coach.api.updateSettings({ teamId, body: { budget: 90 } });
  const { players } = await coach.api.getPriceList({ teamId });
  expect(players.map(({ costLocked }) => costLocked)).toEqual(Array(7).fill(false));
  expect(players.find(({ id }) => id === picks[4])?.average).toBe(8);

  const query = { seasonId: team.seasonId };
  expect((await player.api.listEvents({ teamId, query })).events).toMatchObject([{ id: matchId }]);
  expect((await player.api.getLeaderboard({ teamId, query })).rows).toMatchObject([
    { total: 40 },
    { total: 38 },
  ]);
});

test("a past season names its champion, and follows a corrected rating", async () => {
  const { coach, player, teamId, rate } = await seasonOfOneMatch();
  const champion = async () => (await player.api.listSeasons({ teamId })).seasons.at(-1)?.champion;
  await rate(6, 8);
  expect(await champion()).toBeNull();

  await coach.api.startSeason({ teamId, body });
  expect(await champion()).toEqual({ memberId: player.memberId, name: "Luca Rossi", total: 40 });
  await rate(8, 8);
  expect(await champion()).toMatchObject({ name: "Carla Conti", total: 42 });
});
