import { randomUUID } from "node:crypto";

import { LANGUAGES } from "@fantamates/domain/rules/languages";
import ICAL from "ical.js";
import { describe, expect, it } from "vitest";

import { createClub, createEmptyClub, inHours } from "../support/club";
import { PUBLIC_URL, startTestServer } from "../support/server";

const server = await startTestServer();

describe("CSV exports", async () => {
  const club = await createClub(server);
  const { teamId, coach, player, picks } = club;
  const [memberId = ""] = picks;
  for (const name of ['=HYPERLINK("x")', "Muñoz, José; Jr", "007"]) {
    await coach.api.addMember({
      teamId,
      body: { name, role: "FWD", cost: 31, isStaff: name === "007" },
    });
  }
  const matchId = await club.addMatch(inHours(5), "Dog & Duck");
  await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
  await coach.api.updateEvent({
    teamId,
    eventId: matchId,
    body: { startsAt: "2026-10-04T13:30:00Z", place: "@Pitch #3" },
  });
  await coach.api.publishRatings({
    teamId,
    matchId,
    body: { ratings: [{ memberId, played: true, vote: 4.5, ownGoals: 3 }] },
  });
  const training = await coach.api.createEvent({
    teamId,
    body: { type: "training", startsAt: "2026-11-03T19:30:00Z" },
  });
  await coach.api.saveAttendance({
    teamId,
    eventId: training.id,
    body: { entries: [{ memberId, present: true }] },
  });
  await coach.api.setFee({ teamId, memberId, body: { amountDue: "86.40" } });
  await coach.api.addPayment({
    teamId,
    memberId,
    body: { id: randomUUID(), amount: "20.00", paidOn: "2026-10-01", note: "-cash" },
  });
  await coach.api.addMedicalCheck({
    teamId,
    memberId,
    body: { checkDate: "2025-02-21", expiresOn: "2026-02-21", note: "asthma" },
  });

  const inLanguage = (language: string) => ({ teamId, headers: { "accept-language": language } });

  it.each([
    ["exportRoster", `"'=HYPERLINK(""x"")",FWD,31,No`, "'007;ATT;31;Sì"],
    [
      "exportEvents",
      "2026-10-04,15:30,Match,Dog & Duck,'@Pitch #3,Scored,",
      "2026-11-03;20:30;Allenamento;;;In programma;",
    ],
    ["exportLeaderboard", "2,Luca Rossi,-1.5,1,-1.5", "2;Luca Rossi;-1,5;1;-1,5"],
    [
      "exportRatings",
      "2026-10-04,15:30,Dog & Duck,Gigi Ferri,Yes,4.5,0,0,No,No,3,,0,0,-1.5",
      "2026-10-04;15:30;Dog & Duck;Gigi Ferri;Sì;4,5;0;0;No;No;3;;0;0;-1,5",
    ],
    ["exportAttendance", "2026-11-03,20:30,Gigi Ferri,Yes", "2026-11-03;20:30;Gigi Ferri;Sì"],
    [
      "exportFees",
      "Gigi Ferri,86.40,20.00,66.40,EUR,Partial,'2026/27",
      expect.stringMatching(/^Gigi Ferri;86,40;20,00;66,40;EUR;/),
    ],
    [
      "exportPayments",
      "2026-10-01,Gigi Ferri,20.00,EUR,'-cash",
      "2026-10-01;Gigi Ferri;20,00;EUR;'-cash",
    ],
    [
      "exportMedical",
      "Gigi Ferri,2025-02-21,2026-02-21,Expired",
      expect.stringMatching(/^Gigi Ferri;2025-02-21;2026-02-21;/),
    ],
  ] as const)(
    "%s is written for the reader's Excel, and for admins alone",
    async (route, english, italian) => {
      for (const [language, line] of [
        ["en", english],
        ["it", italian],
      ]) {
        const { bytes, body } = await coach.attempt(route, inLanguage(language));
        expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
        expect(body.split("\r\n")).toContainEqual(line);
      }
      expect((await player.attempt(route, { teamId })).status).toBe(403);
    },
  );

  it.each(LANGUAGES)(
    "imports its own roster and events, written in %s, into another team",
    async (language) => {
      const other = await createEmptyClub(server);
      const upload = async (route: "exportRoster" | "exportEvents") => ({
        teamId: other.teamId,
        body: (await coach.attempt(route, inLanguage(language))).bytes,
      });
      const { members } = await coach.api.listMembers({ teamId });

      expect(await other.coach.api.previewRoster(await upload("exportRoster"))).toMatchObject({
        rows: members.map(({ name, role, cost, isStaff }) => ({ name, role, cost, isStaff })),
        problems: [],
      });
      expect(await other.coach.api.previewFixtures(await upload("exportEvents"))).toMatchObject({
        rows: [
          {
            kind: "match",
            startsAt: "2026-10-04T13:30:00.000Z",
            opponent: "Dog & Duck",
            place: "@Pitch #3",
          },
          { kind: "training", startsAt: training.startsAt },
        ],
        problems: [],
      });
    },
  );

  it("exports a past season, and not another team's", async () => {
    const query = { seasonId: club.team.seasonId };
    await coach.api.startSeason({ teamId, body: { label: "2027/28" } });
    expect(await coach.api.exportRatings({ teamId })).not.toContain("Gigi");
    expect(await coach.api.exportRatings({ teamId, query })).toContain("Gigi");

    const other = await createEmptyClub(server);
    expect(
      (await other.coach.attempt("exportRatings", { teamId: other.teamId, query })).status,
    ).toBe(404);
  });
});

describe("the calendar feed", () => {
  const open = (url: string) => fetch(url.replace(PUBLIC_URL, server.url));
  const entriesOf = (text: string) =>
    ICAL.Component.fromString(text)
      .getAllSubcomponents("vevent")
      .map((entry) => new ICAL.Event(entry));
  const entriesAt = async (url: string) => entriesOf(await (await open(url)).text());

  it("keeps a match's UID and raises its SEQUENCE at each move", async () => {
    const club = await createClub(server);
    const { teamId, coach, player } = club;
    const eventId = await club.addMatch("2090-03-01T14:00:00.000Z");
    const { url } = await player.api.createCalendarFeed({ teamId });
    expect(url.startsWith(`${PUBLIC_URL}/feeds/`)).toBe(true);

    let [before] = await entriesAt(url);
    for (const startsAt of ["2090-03-02T14:00:00.000Z", "2090-03-09T17:00:00.000Z"]) {
      await coach.api.updateEvent({ teamId, eventId, body: { startsAt } });
      const [after] = await entriesAt(url);
      expect([after!.uid, after!.startDate.toJSDate().toISOString()]).toEqual([
        before!.uid,
        startsAt,
      ]);
      expect(after!.sequence).toBeGreaterThan(before!.sequence);
      before = after;
    }
    await coach.api.updateEvent({ teamId, eventId, body: { status: "cancelled" } });
    expect(await (await open(url)).text()).toContain("STATUS:CANCELLED");
  });

  it("keeps text as text, in the feed and in one event's file", async () => {
    const { teamId, coach } = await createEmptyClub(server, "Aurora; A,B");
    const texts = {
      opponent: "Dog; Duck \\ Co",
      place: "Via Roma, 5",
      note: "Bring\nEND:VEVENT\rBEGIN:VEVENT",
    };
    const { id: eventId } = await coach.api.createEvent({
      teamId,
      body: { type: "match", startsAt: inHours(5), ...texts },
    });
    const { url } = await coach.api.createCalendarFeed({ teamId });

    for (const text of [
      await (await open(url)).text(),
      await coach.api.exportEvent({ teamId, eventId }),
    ]) {
      expect(text).not.toMatch(/\r(?!\n)/);
      expect(
        entriesOf(text).map(({ summary, location, description }) => [
          summary,
          location,
          description,
        ]),
      ).toEqual([
        [`Aurora; A,B vs ${texts.opponent}`, texts.place, "Bring\nEND:VEVENT\nBEGIN:VEVENT"],
      ]);
    }
  });

  it("ends when renewed or revoked, and for good when its owner leaves", async () => {
    const { teamId, code, coach, player } = await createClub(server);
    const statusOf = async ({ url }: { url: string }) => (await open(url)).status;
    const coachs = await coach.api.createCalendarFeed({ teamId });
    const first = await player.api.createCalendarFeed({ teamId });
    const second = await player.api.createCalendarFeed({ teamId });
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);

    await player.api.revokeCalendarFeed({ teamId });
    expect([await statusOf(second), await player.api.getCalendarFeed({ teamId })]).toEqual([
      404,
      { active: false },
    ]);

    const third = await player.api.createCalendarFeed({ teamId });
    await player.api.removeMember({ teamId, memberId: player.memberId });
    expect(await statusOf(third)).toBe(404);
    await player.api.joinTeam({ body: { code } });

    expect([await statusOf(third), await statusOf(coachs)]).toEqual([404, 200]);
  });
});
