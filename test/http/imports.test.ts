import { setTimeout as pause } from "node:timers/promises";

import { describe, expect, it } from "vitest";

import { createClub, createEmptyClub, inHours } from "../support/club";
import { calendarFile, sampleFile, textFile } from "../support/import-files";
import { startTestServer } from "../support/server";

const server = await startTestServer();

describe("importing a roster", () => {
  it("changes nothing in the preview, and adds nobody twice", async () => {
    const { teamId, coach } = await createEmptyClub(server);
    const preview = (filename: string) =>
      coach.api.previewRoster({ teamId, body: sampleFile(filename), query: { filename } });
    const { rows } = await preview("roster-italian-excel.csv");
    expect((await coach.api.listMembers({ teamId })).members).toHaveLength(1);

    const outcomes = await Promise.all(
      [1, 2].map(() => coach.api.importRoster({ teamId, body: { rows } })),
    );
    expect(outcomes.map(({ added }) => added).sort((a, b) => a - b)).toEqual([0, 4]);
    const { members } = await coach.api.listMembers({ teamId });
    expect(members).toHaveLength(5);
    expect(members).toContainEqual(
      expect.objectContaining({ name: "José Muñoz", role: "FWD", cost: 31 }),
    );

    const again = await preview("roster-pasted-from-chat.txt");
    expect(again.rows.map(({ standing }) => standing)).toEqual(Array(4).fill("known"));
  });

  it("updates a role, but adds nobody when a locked cost is among the changes", async () => {
    const club = await createClub(server);
    const { teamId, coach } = club;
    await club.kickOff(await club.addMatch(), 0);
    const importing = (gigi: object) =>
      coach.attempt("importRoster", {
        teamId,
        body: { rows: [{ name: "Ugo Re" }, { name: "Gigi Ferri", ...gigi }] },
      });

    expect(await importing({ cost: 30 })).toMatchObject({ status: 409, code: "cost_locked" });
    expect((await importing({ role: "DEF" })).body).toEqual({ added: 1, changed: 1, skipped: 0 });
  });

  it("adds nobody past the limit of members", async () => {
    const { teamId, coach } = await createEmptyClub(server);
    const rows = Array.from({ length: 200 }, (_, index) => ({ name: `Player ${index}` }));
    const { body } = await coach.attempt("importRoster", { teamId, body: { rows } });
    expect(body.error.message).toContain("200");
    expect((await coach.api.listMembers({ teamId })).members).toHaveLength(1);
  });

  it("words each problem with its row, and each refusal with its cause or limit", async () => {
    const { teamId, coach } = await createEmptyClub(server);
    const preview = (body: Uint8Array) => coach.attempt("previewRoster", { teamId, body });
    const refusal = (status: number, words: string) => ({
      status,
      body: { error: { message: expect.stringContaining(words) } },
    });

    const { body } = await preview(textFile("name,role", "Gigi Ferri,$t(common.save) {{row}}"));
    expect(body.problems[0].message).toMatch(/^Row 2: “\$t\(common.save\) {{row}}” is not a role/);
    expect(await preview(Buffer.from("Niccolò", "latin1"))).toMatchObject(
      refusal(400, "CSV UTF-8"),
    );
    expect(await preview(Buffer.from("Ugo Re\n".repeat(5001)))).toMatchObject(
      refusal(413, "5,000 rows"),
    );
    expect(await preview(Buffer.alloc(2 * 1024 ** 2 + 1))).toMatchObject(refusal(413, "2 MB"));
  });
});

describe("importing fixtures", () => {
  const fixturesFile = (...matches: [string, string][]) =>
    textFile("date,opponent", ...matches.map((cells) => cells.join()));

  it("adds no duplicates when the same fixtures come as CSV, then as ICS", async () => {
    const { teamId, coach } = await createEmptyClub(server);
    const added = [];
    for (const filename of ["fixtures-clean.csv", "fixtures.ics", "fixtures-whole-league.csv"]) {
      const { rows } = await coach.api.previewFixtures({
        teamId,
        body: sampleFile(filename),
        query: { filename },
      });
      added.push([
        rows[0]?.standing,
        (await coach.api.importFixtures({ teamId, body: { rows } })).added,
      ]);
    }
    expect(added).toEqual([
      ["new", 2],
      ["known", 0],
      ["known", 0],
    ]);
    expect((await coach.api.listEvents({ teamId })).events).toMatchObject([
      { startsAt: "2027-03-21T14:00:00.000Z", opponent: "Real Navigli", place: "Campo Lambrate" },
      { startsAt: "2027-04-04T13:30:00.000Z", opponent: "Bar & Sport", place: "Via Roma, 5" },
    ]);
  });

  it("offers to move a match, and moves it only when told to, with its lineups", async () => {
    const club = await createClub(server);
    const { teamId, coach, player, picks } = club;
    const matchId = await club.addMatch();
    await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });

    const body = fixturesFile([inHours(96), "REAL NAVIGLI"], [inHours(2000), "Real Navigli"]);
    const { rows } = await coach.api.previewFixtures({ teamId, body });
    expect(rows).toMatchObject([
      { standing: "new", move: { eventId: matchId } },
      { standing: "new", move: null },
    ]);

    const chosen = { rows: rows.map((row) => ({ ...row, moveEventId: row.move?.eventId })) };
    expect(await coach.api.importFixtures({ teamId, body: chosen })).toEqual({
      added: 1,
      changed: 1,
      skipped: 0,
    });
    expect(await coach.api.importFixtures({ teamId, body: chosen })).toEqual({
      added: 0,
      changed: 0,
      skipped: 2,
    });
    expect(await player.api.getMatch({ teamId, matchId })).toMatchObject({
      startsAt: rows[0]?.startsAt,
      myLineup: { picks },
    });
    expect((await player.api.listNotifications()).notifications).toHaveLength(1);
  });

  it("imports nothing when a match to move has kicked off or is another team's", async () => {
    const [club, rivals] = await Promise.all([createClub(server), createClub(server)]);
    const { teamId, coach } = club;
    const moving = (moveEventId: string) =>
      coach.attempt("importFixtures", {
        teamId,
        body: { rows: [{ startsAt: inHours(5) }, { startsAt: inHours(9), moveEventId }] },
      });

    expect((await moving(await club.addMatch(inHours(-1)))).code).toBe("import_move_outdated");
    expect((await moving(await rivals.addMatch())).status).toBe(404);
    expect((await coach.api.listEvents({ teamId })).events).toHaveLength(1);
  });

  it("shows past rows and other entries as what they are", async () => {
    const { teamId, coach } = await createEmptyClub(server);
    const body = calendarFile([
      ["DTSTART:20200301T140000Z", "SUMMARY:ASD Aurora - Old Boys"],
      ["DTSTART:20900301T190000Z", "SUMMARY:Allenamento"],
    ]);
    expect((await coach.api.previewFixtures({ teamId, body })).rows).toMatchObject([
      { isPast: true, kind: "match" },
      { isPast: false, kind: "training", type: "training" },
    ]);
  });
});

it("saves lineups and reads others' files while an endless one is read, and gives up on it", async () => {
  const { teamId, coach, player, picks, addMatch } = await createClub(server);
  const other = await createEmptyClub(server);
  const endlessZone = [
    "BEGIN:VTIMEZONE",
    "TZID:Odd",
    "BEGIN:STANDARD",
    "DTSTART:19701025T030000",
    "TZOFFSETFROM:+0200",
    "TZOFFSETTO:+0100",
    "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5",
    "END:STANDARD",
    "END:VTIMEZONE",
  ];
  const body = calendarFile([["DTSTART;TZID=Odd:20990321T150000"]], endlessZone);
  const roster = sampleFile("roster-clean.csv");
  const refused = coach.attempt("previewFixtures", { teamId, body });
  await pause(2000);
  const ownNext = coach.api.previewRoster({ teamId, body: roster });

  const meanwhile = Promise.all([
    player.api.saveLineup({ teamId, matchId: await addMatch(), body: { picks, modifier: "none" } }),
    other.coach.api.previewRoster({ teamId: other.teamId, body: roster }),
  ]);
  expect(await Promise.race([meanwhile, refused, ownNext])).toMatchObject([
    { version: 1 },
    { problems: [] },
  ]);
  const { status, body: answer } = await refused;
  expect([status, answer.error.message]).toEqual([413, expect.stringContaining("10 seconds")]);
  expect((await ownNext).rows).toHaveLength(4);
});
