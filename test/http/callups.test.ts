import { dateIn } from "@fantamates/domain/rules/zoned-time";
import { expect, test } from "vitest";

import { createCalendar } from "../support/calendar";
import { createEmptyClub, inHours } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function withMatch() {
  const club = await createCalendar(server);
  const { teamId, coach } = club;
  const matchId = await club.addMatch(inHours(120));
  const sheet = () => coach.api.getCallupSheet({ teamId, matchId });
  const marked = async (mark: "calledUpLast" | "sentOff" | "medicalExpired") =>
    (await sheet()).candidates.filter((candidate) => candidate[mark]).map(({ id }) => id);
  return { ...club, matchId, sheet, marked };
}

test("a player is told once of being called up, of a new meeting time, and of being dropped", async () => {
  const { matchId, player, keeper, callUp, events, news } = await withMatch();
  const meetAt = inHours(119);
  expect(await events()).toMatchObject([{ calledUp: null }]);

  await callUp(matchId, [player.memberId], meetAt);
  await callUp(matchId, [player.memberId, keeper]);
  expect(await events()).toMatchObject([{ calledUp: true, meetAt }]);
  await callUp(matchId, [player.memberId, keeper], inHours(118));
  await callUp(matchId, [keeper], null);

  expect(await events()).toMatchObject([{ calledUp: false, meetAt: null }]);
  expect(await news()).toMatchObject([
    { kind: "called_up", event: { meetAt } },
    { kind: "event_moved" },
    { kind: "call_up_dropped" },
  ]);
});

test("a call-up recorded after kickoff is no news", async () => {
  const { matchId, player, kickOff, callUp, sheet, news } = await withMatch();
  await kickOff(matchId);
  await callUp(matchId, [player.memberId]);
  expect((await sheet()).calledUp).toEqual([player.memberId]);
  expect(await news()).toEqual([]);
});

test("bad input is named and leaves the call-up as it was", async () => {
  const { teamId, matchId, coach, keeper, forward, add, change, callUp, sheet } = await withMatch();
  const outsider = (await createEmptyClub(server)).coach.memberId;
  const training = await add({ type: "training", startsAt: inHours(5) });
  const refusal = async (body: object, id = matchId) =>
    (await coach.attempt("setCallups", { teamId, matchId: id, body })).code;
  await callUp(matchId, [keeper]);

  expect(await refusal({ memberIds: [forward], meetAt: inHours(121) })).toBe("meeting_after_start");
  expect(await refusal({ memberIds: [outsider], meetAt: inHours(119) })).toBe("member_not_found");
  expect(await refusal({ memberIds: [forward, forward] })).toBe("invalid_input");
  expect(await refusal({ memberIds: [forward] }, training.id)).toBe("event_not_found");
  await change(matchId, { status: "cancelled" });
  expect(await refusal({ memberIds: [forward] })).toBe("match_cancelled");
  expect(await sheet()).toMatchObject({ calledUp: [keeper], match: { meetAt: null } });
});

test("the sheet lists players by role, without staff", async () => {
  const { coach, edit, sheet } = await withMatch();
  await edit(coach.memberId, { isStaff: true });
  expect((await sheet()).candidates.map(({ name }) => name)).toEqual([
    "Gigi Ferri",
    "Samir Haddad",
    "Luca Rossi",
    "Pietro Gallo",
    "Tom Keller",
    "Marco Bianchi",
  ]);
});

test("a red card is marked for the next match that is not cancelled, and no later one", async () => {
  const { picks, forward, addMatch, callUp, publish, change, marked } = await withMatch();
  const previous = await addMatch(inHours(-48));
  await callUp(previous, picks);
  await publish(previous, { [forward]: { red: true } });
  const between = await addMatch(inHours(24));
  expect(await marked("sentOff")).toEqual([]);
  expect(new Set(await marked("calledUpLast"))).toEqual(new Set(picks));

  await change(between, { status: "cancelled" });
  expect(await marked("sentOff")).toEqual([forward]);
});

test("a medical that runs out before match day is marked as expired", async () => {
  const { teamId, coach, keeper, forward, marked } = await withMatch();
  for (const [memberId, hours] of [
    [keeper, 48],
    [forward, 240],
  ] as const) {
    const body = { checkDate: "2020-01-01", expiresOn: dateIn(inHours(hours), "Europe/Rome") };
    await coach.api.addMedicalCheck({ teamId, memberId, body });
  }
  expect(await marked("medicalExpired")).toEqual([keeper]);
});
