import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createCalendar } from "../support/calendar";
import { inHours } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

// In 2100, as in 2027, Rome's clocks go forward on Sunday 28 March; and it stays in the future.
const TUESDAYS = {
  type: "training",
  startsAt: "2100-03-16T19:30:00Z",
  place: "Campo Lambrate",
  repeatWeeklyUntil: "2100-04-06",
} as const;

async function withTuesdays() {
  const club = await createCalendar(server);
  await club.add(TUESDAYS);
  const [first, second] = await club.events();
  const starts = async () => (await club.events()).map(({ startsAt }) => startsAt.slice(5, 16));
  return { ...club, first: first!.id, second: second!.id, starts };
}

describe("adding", () => {
  test("an event is stored tidily, and a match in the past is locked", async () => {
    const { add, events } = await createCalendar(server);
    await add({
      type: "match",
      startsAt: "2100-01-10T14:30:00+01:00",
      opponent: " Dog & Duck ",
      place: "",
    });
    await add({ type: "match", startsAt: inHours(-1) });
    await add({ type: "training", startsAt: inHours(-2), opponent: "Nobody" });

    expect(await events()).toMatchObject([
      { type: "training", status: "scheduled", opponent: null },
      { type: "match", status: "locked", opponent: null },
      {
        status: "scheduled",
        startsAt: "2100-01-10T13:30:00.000Z",
        opponent: "Dog & Duck",
        place: null,
      },
    ]);
  });

  test("an instant may leave out its seconds, or its offset's colon, but not its zone", async () => {
    const { add, tryAdd } = await createCalendar(server);
    for (const startsAt of [
      "2100-01-10T13:30Z",
      "2100-01-10T08:30-05:00",
      "2100-01-10T14:30:00+0100",
    ])
      expect((await add({ type: "match", startsAt })).startsAt).toBe("2100-01-10T13:30:00.000Z");
    expect((await tryAdd({ type: "match", startsAt: "2100-01-10T13:30" })).status).toBe(400);
  });

  test("a weekly training keeps its local time across a clock change, its last date included", async () => {
    const { add, events } = await createCalendar(server);
    const first = await add({
      type: "training",
      startsAt: "2027-03-23T19:30:00Z",
      meetAt: "2027-03-23T19:15:00Z",
      repeatWeeklyUntil: "2027-03-30",
    });
    expect(await events()).toMatchObject([
      { id: first.id, startsAt: "2027-03-23T19:30:00.000Z" },
      {
        seriesId: first.seriesId,
        startsAt: "2027-03-30T18:30:00.000Z",
        meetAt: "2027-03-30T18:15:00.000Z",
      },
    ]);
  });

  test("sending the same id again adds nothing, and another team's id is not found", async () => {
    const [ours, theirs] = await Promise.all([createCalendar(server), createCalendar(server)]);
    const body = { ...TUESDAYS, id: randomUUID() };
    const [one, again] = await Promise.all([ours.add(body), ours.add(body)]);

    expect(again).toEqual(one);
    for (const edit of [{ place: "Gym" }, { repeatWeeklyUntil: "2100-05-01" }])
      expect(await ours.tryAdd({ ...body, ...edit })).toMatchObject({
        code: "event_already_added",
      });
    expect(await ours.events()).toHaveLength(4);
    expect(await theirs.tryAdd(body)).toMatchObject({ status: 404 });
    expect(await theirs.tryChange(one.id, { place: "Elsewhere" })).toMatchObject({ status: 404 });
    const query = { seasonId: ours.team.seasonId };
    expect(
      await theirs.coach.attempt("listEvents", { teamId: theirs.teamId, query }),
    ).toMatchObject({ status: 404 });
  });

  test("what was deleted is not added again by the call that first added it", async () => {
    const { teamId, coach, add, tryAdd, events } = await createCalendar(server);
    const body = { ...TUESDAYS, id: randomUUID() };
    await add(body);
    await coach.api.deleteEvent({ teamId, eventId: body.id });

    expect(await tryAdd(body)).toMatchObject({ status: 409, code: "event_since_deleted" });
    expect(await events()).toHaveLength(3);
  });

  test("bad input is named and adds nothing", async () => {
    const { tryAdd, events } = await createCalendar(server);
    const refusals = [
      [{ startsAt: "2100-02-30T10:00:00Z" }, "invalid_input"],
      [{ startsAt: "2100-03-16T19:30:00" }, "invalid_input"],
      [{ lengthMinutes: 0 }, "invalid_input"],
      [{ place: "x".repeat(201) }, "invalid_input"],
      [{ note: "a\u0000b" }, "invalid_input"],
      [{ meetAt: "2100-03-16T19:31:00Z" }, "meeting_after_start"],
      [{ repeatWeeklyUntil: "2100-03-15" }, "repeat_ends_early"],
      [{ repeatWeeklyUntil: "2199-12-31" }, "too_many_events"],
    ] as const;
    for (const [fields, code] of refusals)
      expect(await tryAdd({ ...TUESDAYS, ...fields })).toMatchObject({ code });
    expect(await events()).toEqual([]);
  });

  test("a season takes 1,000 events, which can all move at once, and no more", async () => {
    const { add, tryAdd, change, events } = await createCalendar(server);
    const { id } = await add({ ...TUESDAYS, repeatWeeklyUntil: "2119-05-09" });
    await change(id, { place: "Gym", scope: "following" });
    expect((await events()).filter(({ place }) => place === "Gym")).toHaveLength(1000);

    const { body } = await tryAdd({ type: "match", startsAt: inHours(5) });
    expect(body.error.message).toBe("A season holds at most 1,000 events.");
  });
});

describe("a weekly series", () => {
  test("moves one week alone unless told otherwise", async () => {
    const { second, change, starts, event } = await withTuesdays();
    await change(second, { startsAt: "2100-03-24T18:00:00Z" });
    expect(await starts()).toEqual(["03-16T19:30", "03-24T18:00", "03-30T18:30", "04-06T18:30"]);
    expect(await event(second)).toMatchObject({ following: 2, place: "Campo Lambrate" });
  });

  test("moves this and following to the new local time, with one notice", async () => {
    const { second, change, starts, news } = await withTuesdays();
    await change(second, { startsAt: "2100-03-24T18:00:00Z", scope: "following" });
    expect(await starts()).toEqual(["03-16T19:30", "03-24T18:00", "03-31T17:00", "04-07T17:00"]);
    expect(await news()).toMatchObject([
      {
        kind: "event_moved",
        count: 3,
        event: { id: second },
        movedFrom: "2100-03-23T19:30:00.000Z",
      },
    ]);
  });

  test("gives each following week its own meeting, and leaves what was not named", async () => {
    const { first, second, change, events } = await withTuesdays();
    await change(second, { note: "Photo day" });
    await change(first, { meetAt: "2100-03-16T19:00:00Z", scope: "following" });
    expect((await events()).slice(1, 3)).toMatchObject([
      { meetAt: "2100-03-23T19:00:00.000Z", note: "Photo day" },
      { meetAt: "2100-03-30T18:00:00.000Z", note: null },
    ]);
  });

  test("is cancelled, restored and deleted from one week on", async () => {
    const { teamId, coach, first, second, change, events, news } = await withTuesdays();
    const cancelled = async () => (await events()).map(({ status }) => status === "cancelled");

    await change(second, { status: "cancelled", scope: "following" });
    expect(await cancelled()).toEqual([false, true, true, true]);
    await change(second, { status: "scheduled" });
    expect(await cancelled()).toEqual([false, false, true, true]);
    await coach.api.deleteEvent({ teamId, eventId: second, query: { scope: "following" } });

    expect(await events()).toMatchObject([{ id: first }]);
    expect(await news()).toMatchObject([
      { kind: "event_cancelled", count: 3 },
      { kind: "event_restored", count: 1 },
      { kind: "event_deleted", count: 1 },
    ]);
  });

  test("is restored without the weeks that were cancelled on their own", async () => {
    const { first, second, change, events } = await withTuesdays();
    await change(second, { status: "cancelled" });
    await change(first, { status: "cancelled", scope: "following" });
    await change(first, { status: "scheduled", scope: "following" });
    expect((await events()).filter(({ status }) => status === "cancelled")).toMatchObject([
      { id: second },
    ]);
  });

  test("is not added again from a week that stayed in the last season", async () => {
    const { teamId, coach, first, change, tryChange, events } = await withTuesdays();
    await change(first, { startsAt: inHours(-1) });
    await coach.api.startSeason({ teamId, body: { label: "2027/28" } });

    const repeatWeeklyUntil = inHours(30 * 24).slice(0, 10);
    expect((await tryChange(first, { repeatWeeklyUntil })).code).toBe("past_season_in_future");
    expect(await events()).toHaveLength(3);
  });

  test("is extended once however often that is asked, and never shortened", async () => {
    const { first, change, tryChange, starts } = await withTuesdays();
    await change(first, { repeatWeeklyUntil: "2100-04-15" });
    await change(first, { repeatWeeklyUntil: "2100-04-15" });
    expect(await tryChange(first, { repeatWeeklyUntil: "2100-03-30" })).toMatchObject({
      code: "repeat_already_longer",
    });
    expect((await starts()).slice(3)).toEqual(["04-06T18:30", "04-13T18:30"]);
  });
});

describe("a match", () => {
  async function withLineup() {
    const club = await createCalendar(server);
    const matchId = await club.addMatch();
    await club.save(matchId);
    const total = async () => (await club.stats(club.player.memberId)).fantasyTotal;
    return { ...club, matchId, total };
  }

  async function scored() {
    const club = await withLineup();
    await club.callUp(club.matchId, club.picks);
    await club.kickOff(club.matchId);
    await club.publish(club.matchId);
    return club;
  }

  test("moved twice raises its sequence twice, and takes its meeting along", async () => {
    const { add, change, news } = await createCalendar(server);
    const { id } = await add({
      type: "match",
      startsAt: "2100-01-10T13:30:00Z",
      meetAt: "2100-01-10T12:30:00Z",
    });
    await change(id, { startsAt: "2100-01-11T13:30:00Z" });
    await change(id, { startsAt: "2100-01-09T19:00:00Z" });
    const unchanged = await change(id, { startsAt: "2100-01-09T20:00:00+01:00" });

    expect(unchanged.meetAt).toBe("2100-01-09T18:00:00.000Z");
    const stored = server.db.selectFrom("events").select("sequence").where("id", "=", id);
    expect(await stored.execute()).toEqual([{ sequence: 2 }]);
    expect(await news()).toHaveLength(2);
  });

  test("locks when moved to the past, and reopens with its lineups when moved on", async () => {
    const { matchId, picks, change, match, news } = await withLineup();
    expect(await change(matchId, { startsAt: inHours(-1) })).toMatchObject({ status: "locked" });
    expect(await change(matchId, { status: "scheduled" })).toMatchObject({ status: "locked" });
    expect(await change(matchId, { startsAt: inHours(99) })).toMatchObject({ status: "scheduled" });

    expect((await match(matchId)).myLineup?.picks).toEqual(picks);
    expect(await news()).toMatchObject([{ kind: "match_reopened" }]);
  });

  test("once scored cannot move to the future, even while cancelled", async () => {
    const { matchId, change, tryChange } = await scored();
    expect(await tryChange(matchId, { startsAt: inHours(5) })).toMatchObject({ status: 409 });
    expect(await change(matchId, { startsAt: inHours(-5) })).toMatchObject({ status: "scored" });
    await change(matchId, { status: "cancelled" });
    expect(await tryChange(matchId, { startsAt: inHours(5) })).toMatchObject({ status: 409 });
  });

  test("gives up its points while cancelled, and has them back when restored", async () => {
    const { matchId, change, total } = await scored();
    await change(matchId, { status: "cancelled" });
    expect(await total()).toBe(0);
    expect(await change(matchId, { status: "scheduled" })).toMatchObject({ status: "scored" });
    expect(await total()).toBe(30);
  });

  test("says what deleting it loses, and then leaves the leaderboard", async () => {
    const { teamId, coach, matchId: eventId, total } = await scored();
    expect(await coach.api.countEventRecords({ teamId, eventId })).toEqual({
      lineups: 1,
      ratings: 5,
      callups: 5,
      formations: 0,
      attendance: 0,
      answers: 0,
    });
    await coach.api.deleteEvent({ teamId, eventId });
    expect(await total()).toBe(0);
    expect(await coach.attempt("getEvent", { teamId, eventId })).toMatchObject({ status: 404 });
  });

  test("becomes a training only while nothing hangs on it", async () => {
    const { matchId, addMatch, change, tryChange } = await withLineup();
    expect(await tryChange(matchId, { type: "training" })).toMatchObject({
      code: "event_type_fixed",
    });
    expect(await change(await addMatch(), { type: "training" })).toMatchObject({
      type: "training",
      opponent: null,
    });
  });

  test("of a past season stays readable there, and in the past", async () => {
    const { teamId, team, coach, matchId, change, tryChange, events } = await withLineup();
    await change(matchId, { status: "cancelled", startsAt: inHours(-1) });
    await coach.api.startSeason({ teamId, body: { label: "2027/28" } });

    expect(await events()).toEqual([]);
    const past = await coach.api.listEvents({ teamId, query: { seasonId: team.seasonId } });
    expect(past.events).toMatchObject([{ id: matchId }]);
    expect(await tryChange(matchId, { startsAt: inHours(5) })).toMatchObject({
      code: "past_season_in_future",
    });
  });
});
