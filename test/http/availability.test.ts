import { expect, test } from "vitest";

import { createCalendar } from "../support/calendar";
import { createClub, createEmptyClub, joinClub, type Person } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function withMatch() {
  const club = await createCalendar(server);
  const { teamId, player } = club;
  const eventId = await club.addMatch();
  return {
    ...club,
    eventId,
    answer: (who: Person, body: object, memberId = player.memberId) =>
      who.attempt("setAvailability", { teamId, eventId, memberId, body }),
    playerSeenBy: async (who: Person) =>
      (await club.event(eventId, who)).invitees.find(({ id }) => id === player.memberId),
  };
}

test("an answer shows in the calendar, and can be changed and taken back", async () => {
  const { coach, player, answer, events } = await withMatch();
  await answer(player, { answer: "in" });
  expect(await events()).toMatchObject([{ answer: "in", inCount: 1 }]);
  expect(await events(coach)).toMatchObject([{ answer: null, inCount: 1 }]);

  await answer(player, { answer: "out" });
  expect(await events()).toMatchObject([{ answer: "out", inCount: 0 }]);
  await answer(player, { answer: null });
  expect(await events()).toMatchObject([{ answer: null }]);
});

test("a reason reaches admins and its author, while teammates see only who is out", async () => {
  const { teamId, code, eventId, coach, player, answer, playerSeenBy } = await withMatch();
  const teammate = await joinClub(server, code, "Enzo Riva");
  await answer(player, { answer: "out", reason: "Sore ankle" });

  expect(await playerSeenBy(coach)).toMatchObject({ reason: "Sore ankle" });
  expect(await playerSeenBy(player)).toMatchObject({ reason: "Sore ankle" });
  expect(await playerSeenBy(teammate)).toMatchObject({ answer: "out", reason: null });

  const ids = { teamId, eventId, matchId: eventId };
  const { players } = await teammate.api.getLineupBuilder(ids);
  expect(players.filter(({ isOut }) => isOut)).toMatchObject([{ id: player.memberId }]);
  for (const route of [
    "listEvents",
    "listMatches",
    "getMatch",
    "getLineupBuilder",
    "getCallupSheet",
  ] as const)
    expect(String((await teammate.attempt(route, ids)).bytes)).not.toContain("ankle");
});

test("an admin answers for anyone of the team, and a member for nobody else", async () => {
  const { coach, player, keeper, answer, events } = await withMatch();
  const outsider = (await createEmptyClub(server)).coach.memberId;

  expect(await answer(coach, { answer: "in" }, keeper)).toMatchObject({ status: 204 });
  expect(await answer(player, { answer: "out" }, keeper)).toMatchObject({ status: 403 });
  expect(await answer(coach, { answer: "in" }, outsider)).toMatchObject({ status: 404 });
  expect(await events()).toMatchObject([{ inCount: 1 }]);
});

test("after the start only an admin can answer, and nobody once it is cancelled", async () => {
  const { eventId, coach, player, answer, kickOff, change, playerSeenBy } = await withMatch();
  await kickOff(eventId);
  expect(await answer(player, { answer: "out" })).toMatchObject({ code: "answer_too_late" });
  await answer(coach, { answer: "in" });

  await change(eventId, { status: "cancelled" });
  expect(await answer(coach, { answer: "out" })).toMatchObject({ code: "answer_to_cancelled" });
  expect(await playerSeenBy(coach)).toMatchObject({ answer: "in" });
});

test("someone who has left is no longer counted", async () => {
  const { teamId, coach, player, answer, events, playerSeenBy } = await withMatch();
  await answer(player, { answer: "in" });
  await coach.api.removeMember({ teamId, memberId: player.memberId });

  expect(await events(coach)).toMatchObject([{ inCount: 0 }]);
  expect(await playerSeenBy(coach)).toBeUndefined();
});

test("the ratings sheet expects neither those who answered Out nor staff", async () => {
  const { teamId, coach, player, addMatch, kickOff } = await createClub(server);
  const eventId = await addMatch();
  await coach.api.updateMember({ teamId, memberId: coach.memberId, body: { isStaff: true } });
  await player.api.setAvailability({
    teamId,
    eventId,
    memberId: player.memberId,
    body: { answer: "out" },
  });
  await kickOff(eventId);

  const { players } = await coach.api.getRatingsSheet({ teamId, matchId: eventId });
  expect(players.filter(({ isOut }) => isOut)).toMatchObject([
    { id: coach.memberId },
    { id: player.memberId },
  ]);
});
