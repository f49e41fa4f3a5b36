import type { BodyInput } from "@fantamates/domain/contract/calls";
import { expect, test } from "vitest";

import { createClub, inHours, joinClub, PASSWORD, type Person } from "../support/club";
import { aPayment } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const club = await createClub(server);
const { teamId, coach, player: luca, picks } = club;
const [gigi, samir, keller, pietro, marco] = picks as [string, string, string, string, string];
const dario = await joinClub(server, club.code, "Dario Neri");

type Rating = BodyInput<"publishRatings">["ratings"][number];
type Lineup = Partial<BodyInput<"saveLineup">>;

const rated = (memberId: string, vote: number, rest?: Partial<Rating>): Rating => ({
  memberId,
  played: true,
  vote,
  ...rest,
});
const swap = (out: string, on: string) => ({ picks: picks.map((id) => (id === out ? on : id)) });
const captain = (modifierTarget: string): Lineup => ({ modifier: "captain", modifierTarget });
const gamble = (modifierTarget: string): Lineup => ({ modifier: "gamble", modifierTarget });

async function pick(lineups: [Person, Lineup][]) {
  const matchId = await club.addMatch();
  for (const [{ api }, lineup] of lineups)
    await api.saveLineup({ teamId, matchId, body: { picks, modifier: "none", ...lineup } });
  return matchId;
}

async function play(matchId: string, ratings: Rating[]) {
  await club.kickOff(matchId);
  await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
}

async function train(present: string[], absent: string[]) {
  const { id } = await coach.api.createEvent({
    teamId,
    body: { type: "training", startsAt: inHours(-0.01) },
  });
  const entries = [...present, ...absent].map((memberId) => ({
    memberId,
    present: present.includes(memberId),
  }));
  await coach.api.saveAttendance({ teamId, eventId: id, body: { entries } });
}

function pay(memberId: string, amount: string, seasonId?: string) {
  const body = aPayment(amount);
  return coach.api.addPayment({ teamId, memberId, query: { seasonId }, body });
}

async function bill(memberId: string, amountDue: string, paid?: string) {
  await coach.api.setFee({ teamId, memberId, body: { amountDue } });
  if (paid) await pay(memberId, paid);
}

async function totalsOf(seasonId: string) {
  const input = { teamId, query: { seasonId } };
  const { rows } = await coach.api.getLeaderboard(input);
  const { collected, outstanding, members } = await coach.api.listFees(input);
  const { seasons } = await coach.api.listSeasons({ teamId });
  return {
    table: rows.map(({ name, total, matches, average }) => [name, total, matches, average]),
    champion: seasons.find(({ id }) => id === seasonId)?.champion?.name,
    fees: { collected, outstanding },
    arrears: members.flatMap(({ name, arrears }) => arrears.map(({ amount }) => [name, amount])),
    tom: await coach.api.getMemberStats({ ...input, memberId: keller }),
  };
}

// Scores: 6, 6, 8, 5.5 and 13.5 for the usual five, so 39; Luca 6.5; Dario his vote and 3.
const openingRatings = (dariosVote: number) => [
  rated(gigi, 6),
  rated(samir, 6.5, { yellow: true }),
  rated(keller, 7, { assists: 1 }),
  rated(pietro, 5.5),
  rated(marco, 7.5, { goals: 2 }),
  rated(luca.memberId, 6.5),
  rated(dario.memberId, dariosVote, { goals: 1 }),
];

/** Tom joins after the opener and claims his place on the roster. Luca leaves, still owing. */
async function playFirstSeason() {
  const opener = await pick([
    [coach, { ...swap(pietro, dario.memberId), ...captain(dario.memberId) }], // 42.5 + 9
    [luca, gamble(marco)], // 39 + 5
    [dario, { ...swap(pietro, luca.memberId), ...captain(marco) }], // 40 + 13.5
  ]);
  await play(opener, openingRatings(6));
  await train([keller], []);

  const tom = await joinClub(server, club.code, "Tommy Keller");
  const second = await pick([
    [coach, {}], // 23
    [luca, gamble(marco)], // 23 - 3
    [dario, {}], // 23
    [tom, { ...swap(keller, tom.memberId), ...captain(tom.memberId) }], // 32.5 + 9.5
  ]);
  await play(second, [
    rated(gigi, 7),
    rated(samir, 6),
    { memberId: keller, played: false },
    rated(tom.memberId, 6.5, { goals: 1 }),
    rated(pietro, 6),
    rated(marco, 5, { red: true }),
  ]);
  await train([tom.memberId], [keller]);

  await bill(coach.memberId, "100.00", "100.00");
  await bill(luca.memberId, "100.00", "40.00");
  await bill(dario.memberId, "100.00", "70.50");
  await bill(keller, "100.00", "30.00");
  await bill(tom.memberId, "60.00", "25.25");

  await tom.api.setOwnClaim({ teamId, body: { playerId: keller } });
  await coach.api.linkMember({ teamId, memberId: tom.memberId, body: { playerId: keller } });
  await luca.api.removeMember({ teamId, memberId: luca.memberId });
  return { opener, tom };
}

/** Dario deletes his account between saving a lineup and its kickoff. */
async function playSecondSeason(tom: Person) {
  const third = await pick([
    [coach, swap(pietro, dario.memberId)], // 37
    [tom, captain(keller)], // 36 + 11
    [dario, {}], // 36
  ]);
  await play(third, [
    ...[gigi, pietro, marco].map((id) => rated(id, 6)),
    rated(samir, 7),
    rated(keller, 8, { goals: 1 }),
    rated(dario.memberId, 7),
  ]);
  await train([], [keller]);
  await bill(coach.memberId, "120.00", "120.00");
  await bill(dario.memberId, "120.00", "20.00");
  await bill(keller, "120.00");

  const fourth = await pick([
    [coach, swap(pietro, dario.memberId)], // 24
    [tom, {}], // 30
    [dario, {}], // ignored
  ]);
  await dario.api.deleteAccount({ body: { password: PASSWORD } });
  await play(
    fourth,
    picks.map((id) => rated(id, 6)),
  );
}

test("two seasons add up, through a claim, a leaver, a deleted account and arrears", async () => {
  const first = club.team.seasonId;
  const { opener, tom } = await playFirstSeason();
  const { id: second } = await coach.api.startSeason({ teamId, body: { label: "2027/28" } });
  await playSecondSeason(tom);

  expect(await totalsOf(first)).toMatchObject({
    table: [
      ["Former player", 76.5, 2, 38.25],
      ["Carla Conti", 74.5, 2, 37.25],
      ["Luca Rossi", 64, 2, 32],
      ["Tom Keller", 42, 1, 42],
    ],
    champion: "Former player",
    fees: { collected: "265.75", outstanding: "134.25" },
    arrears: [],
    tom: {
      matchesPlayed: 2,
      goals: 1,
      assists: 1,
      averageRating: 6.75,
      playerAverage: 8.75,
      fantasyTotal: 42,
      trainingsAttended: 2,
      trainingsHeld: 2,
    },
  });
  const secondTotals = {
    table: [
      ["Tom Keller", 77, 2, 38.5],
      ["Carla Conti", 61, 2, 30.5],
      ["Former player", 36, 1, 36],
    ],
    fees: { collected: "140.00", outstanding: "220.00" },
    arrears: [
      ["Former player", "29.50"],
      ["Luca Rossi", "60.00"],
      ["Tom Keller", "44.75"],
    ],
    tom: {
      matchesPlayed: 2,
      goals: 1,
      assists: 0,
      averageRating: 7,
      playerAverage: 8.5,
      fantasyTotal: 77,
      trainingsAttended: 0,
      trainingsHeld: 1,
    },
  };
  expect(await totalsOf(second)).toMatchObject(secondTotals);

  await pay(keller, "44.75", first);
  await coach.api.publishRatings({ teamId, matchId: opener, body: { ratings: openingRatings(8) } });

  const corrected = await totalsOf(first);
  expect(corrected.table.map(([, total]) => total)).toEqual([78.5, 76.5, 64, 42]);
  expect(corrected).toMatchObject({
    champion: "Carla Conti",
    fees: { collected: "310.50", outstanding: "89.50" },
  });
  expect(await totalsOf(second)).toMatchObject({
    ...secondTotals,
    arrears: secondTotals.arrears.slice(0, 2),
  });
});
