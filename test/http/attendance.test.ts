import { setTimeout as pause } from "node:timers/promises";

import { describe, expect, test } from "vitest";

import { createClub, joinClub } from "../support/club";
import { deskOf } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function setUp() {
  const club = await createClub(server);
  const { teamId, coach, player } = club;
  async function trainingsOf(memberId: string) {
    const stats = await coach.api.getMemberStats({ teamId, memberId });
    return `${stats.trainingsAttended}/${stats.trainingsHeld}`;
  }
  async function marksAt(eventId: string) {
    const { members } = await coach.api.getAttendance({ teamId, eventId });
    return Object.fromEntries(
      members.filter(({ present }) => present !== null).map(({ name, present }) => [name, present]),
    );
  }
  const cancel = (eventId: string) =>
    coach.api.updateEvent({ teamId, eventId, body: { status: "cancelled" } });
  return {
    ...club,
    ...deskOf(club),
    api: coach.api,
    luca: player.memberId,
    trainingsOf,
    marksAt,
    cancel,
  };
}

test("saving changes those named and nobody else", async () => {
  const { luca, picks, addTraining, mark, marksAt } = await setUp();
  const training = await addTraining(-2);
  await mark(training, luca, true);
  await mark(training, picks[0]!, true);
  await mark(training, luca, false);
  expect(await marksAt(training)).toEqual({ "Gigi Ferri": true, "Luca Rossi": false });
});

describe("trainings held", () => {
  test("are those that have started or have attendance, and are not cancelled", async () => {
    const { api, teamId, luca, picks, addTraining, addMatch, mark, cancel, trainingsOf } =
      await setUp();
    const [attended, cancelled, early] = await Promise.all([-72, -48, 2, -24, 48].map(addTraining));
    await addMatch();
    await mark(attended!, luca, true);
    await mark(cancelled!, luca, true);
    await cancel(cancelled!);
    expect(await trainingsOf(luca)).toBe("1/2");

    await mark(early!, picks[0]!, true);
    expect(await trainingsOf(luca)).toBe("1/3");
    await api.clearAttendance({ teamId, eventId: early! });
    expect(await trainingsOf(luca)).toBe("1/2");
  });

  test("leave out what was on the calendar and past when a member joined, unless they are recorded", async () => {
    const { code, addTraining, mark, trainingsOf } = await setUp();
    const [before] = await Promise.all([-72, -48].map(addTraining));
    const { memberId } = await joinClub(server, code, "Enzo Riva");
    expect(await trainingsOf(memberId)).toBe("0/0");
    await addTraining(-24);
    expect(await trainingsOf(memberId)).toBe("0/1");
    await mark(before!, memberId, true);
    expect(await trainingsOf(memberId)).toBe("1/2");
  });

  test("leave out each time that a member was away, unless they are recorded", async () => {
    const { api, teamId, code, player, luca, addTraining, mark, trainingsOf } = await setUp();
    async function trainNow() {
      await pause(5);
      return addTraining(0).finally(() => pause(5));
    }
    await mark(await trainNow(), luca, true);
    await player.api.removeMember({ teamId, memberId: luca });
    const missed = await trainNow();
    expect(await trainingsOf(luca)).toBe("1/1");

    await player.api.joinTeam({ body: { code } });
    await trainNow();
    await api.removeMember({ teamId, memberId: luca });
    await trainNow();
    await api.restoreMember({ teamId, memberId: luca });
    await trainNow();
    expect(await trainingsOf(luca)).toBe("1/3");

    const { members } = await api.getAttendance({ teamId, eventId: missed });
    expect(members.filter(({ joinedLater }) => joinedLater)).toMatchObject([{ id: luca }]);
    await mark(missed, luca, true);
    expect(await trainingsOf(luca)).toBe("2/4");
  });

  test("stay in their season", async () => {
    const { api, team, teamId, luca, addTraining, mark, trainingsOf } = await setUp();
    await mark(await addTraining(-24), luca, true);
    await api.startSeason({ teamId, body: { label: "2027/28" } });
    expect(await trainingsOf(luca)).toBe("0/0");
    const past = await api.getSeasonAttendance({ teamId, query: { seasonId: team.seasonId } });
    expect(past.members[0]).toMatchObject({ id: luca, attended: 1, held: 1 });
  });
});

test("the season view ranks who comes, and counts each training's turnout", async () => {
  const { api, teamId, luca, picks, addTraining, mark } = await setUp();
  const [first, second, unrecorded, next] = await Promise.all(
    [-72, -48, -24, 24, 48].map(addTraining),
  );
  for (const training of [first!, second!]) await mark(training, picks[2]!, true);
  await mark(first!, luca, true);
  await mark(second!, luca, false);

  const season = await api.getSeasonAttendance({ teamId });
  expect(season.members.slice(0, 3)).toMatchObject([
    { name: "Tom Keller", attended: 2, held: 3 },
    { name: "Luca Rossi", attended: 1, held: 3 },
    { name: "Carla Conti", attended: 0, held: 3 },
  ]);
  expect(season.trainings).toMatchObject([
    { id: unrecorded, present: 0, recorded: 0 },
    { id: second, present: 1, recorded: 2 },
    { id: first, present: 2, recorded: 2 },
  ]);
  expect(season.next?.id).toBe(next);
});

test("a match, a cancelled training, a repeat and another team's ids are refused, and change nothing", async () => {
  const [ours, theirs] = await Promise.all([setUp(), setUp()]);
  const { coach, teamId, luca } = ours;
  const [training, cancelled] = await Promise.all([-2, -4].map(ours.addTraining));
  await ours.cancel(cancelled!);
  const refusal = async (eventId: string, ...memberIds: string[]) => {
    const entries = memberIds.map((memberId) => ({ memberId, present: true }));
    return (await coach.attempt("saveAttendance", { teamId, eventId, body: { entries } })).code;
  };

  expect(await refusal(await ours.addMatch(), luca)).toBe("attendance_needs_training");
  expect(await refusal(cancelled!, luca)).toBe("attendance_training_cancelled");
  expect(await refusal(training!, luca, luca)).toBe("invalid_input");
  expect(await refusal(training!, luca, theirs.luca)).toBe("member_not_found");
  expect(await refusal(await theirs.addTraining(-2), luca)).toBe("event_not_found");
  expect(await ours.marksAt(training!)).toEqual({});
  const query = { seasonId: theirs.team.seasonId };
  expect((await coach.attempt("getSeasonAttendance", { teamId, query })).status).toBe(404);
});
