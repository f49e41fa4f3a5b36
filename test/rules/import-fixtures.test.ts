import { readFixturesFile } from "@fantamates/server/features/imports/readings";
import { format } from "date-fns/format";
import { de, enGB, es, it as italian } from "date-fns/locale";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { calendarFile, sampleFile, textFile, workbookFile } from "../support/import-files";

const CLEAN = [
  {
    startsAt: "2027-03-21T14:00:00.000Z",
    opponent: "Real Navigli",
    place: "Campo Lambrate",
    kind: "match",
  },
  {
    startsAt: "2027-04-04T13:30:00.000Z",
    opponent: "Bar & Sport",
    place: "Via Roma, 5",
    kind: "match",
  },
];
const AURORA = { teamName: "ASD Aurora", timeZone: "Europe/Rome", now: new Date("2027-01-08") };

const read = (file: Uint8Array, options = {}) => readFixturesFile(file, { ...AURORA, ...options });
const readKickoffs = (rows: string[], options = {}) =>
  read(textFile("date;time;opponent", ...rows.map((row) => `${row};Old Boys`)), options);
const starts = ({ rows }: { rows: { startsAt: string }[] }) =>
  rows.map((row) => row.startsAt.slice(0, 16));

describe("a fixture list", () => {
  it.each([
    "fixtures-clean.csv",
    "fixtures-whole-league.csv",
    "fixtures.ics",
    "fixtures-american-team-app.csv",
    "fixtures-german-team-app.csv",
    "fixtures-spanish-league.csv",
  ])("reads %s", async (filename) => {
    expect(await read(sampleFile(filename), { filename })).toMatchObject({
      rows: CLEAN,
      problems: [],
    });
  });

  it("reads a workbook's date cells as wall-clock times", async () => {
    const file = await workbookFile({
      Calendario: [
        ["Data", "Ora", "Avversario", "Campo"],
        [
          { value: new Date("2027-03-21T15:00Z"), format: "dd/mm/yyyy hh:mm" },
          null,
          "Real Navigli",
          "Campo Lambrate",
        ],
        [
          { value: new Date("2027-04-04"), format: "dd/mm/yyyy" },
          { value: 0.645833333333, format: "hh:mm" },
          "Bar & Sport",
          "Via Roma, 5",
        ],
      ],
    });
    expect(await read(file)).toMatchObject({ rows: CLEAN, problems: [] });
  });

  it.each([
    ["21/03/2027;15.00;Real Navigli;Campo Lambrate", "04/04/2027;15.30;Bar & Sport;Via Roma, 5"],
    [
      "1;21/03/2027 15:00;ASD Aurora;Real Navigli;Campo Lambrate",
      "2;04/04/2027 15:30;Bar & Sport;ASD Aurora;Via Roma, 5",
    ],
    [
      "21 Mar 2027;3pm;Home;Real Navigli;Campo Lambrate",
      "4 Apr 2027;3:30pm;Away;Bar & Sport;Via Roma, 5",
    ],
  ])("needs no header for %s", async (...lines) => {
    expect(await read(textFile(...lines))).toMatchObject({ rows: CLEAN, problems: [] });
  });

  it("asks which club is ours when the name differs", async () => {
    const file = sampleFile("fixtures-whole-league.csv");
    const asked = await read(file, { teamName: "The Dawn" });
    expect(asked).toMatchObject({ rows: [], problems: [{ code: "teamUnknown" }] });
    expect(asked.clubs).toEqual(["ASD Aurora", "Bar & Sport", "Real Navigli", "Old Boys"]);
    const answered = await read(file, { teamName: "The Dawn", club: "ASD Aurora" });
    expect(answered).toMatchObject({ rows: CLEAN, otherClubsRows: 1 });
  });

  it("goes by what a column holds where its header misleads", async () => {
    const file = textFile("Day,Kick-off,Opponent,Venue", "Sun,21/03/2027 15:00,Real Navigli,H");
    expect(await read(file)).toMatchObject({ rows: [{ ...CLEAN[0], place: null }], problems: [] });
  });

  it("keeps a namesake's matches apart", async () => {
    const { rows } = await read(
      textFile(
        "date,home,away",
        "2027-03-21 15:00,US Aurora,Old Boys",
        "2027-03-22 15:00,ASD Aurora B,ASD Aurora",
      ),
    );
    expect(rows).toMatchObject([{ opponent: "ASD Aurora B" }]);
  });

  it("marks byes, trainings and matches called off", async () => {
    const { rows } = await read(
      textFile(
        "Tipo;Data;Avversario;Stato",
        "Partita;21/03/2027 15:00;Riposo;",
        "Allenamento;23/03/2027 20:30;;",
        "Partita;28/03/2027 15:00;Old Boys;Rinviata",
      ),
    );
    expect(rows.map(({ kind }) => kind)).toEqual(["other", "training", "cancelled"]);
  });
});

describe("dates and times", () => {
  it.each([
    "2027/03/21;1500",
    "20270321;15",
    "21-Mar-27;3 p.m.",
    "Sunday, March 21st, 2027;3:00-4:45 PM",
    "dom 21 marzo 2027 ore 15,00;",
    "21. März 2027;15 Uhr",
    "21.03. 15:00;",
    "21 mar 15.00;",
    "21/3;15h00",
    "46467;0.625",
    "46467,625;",
    "21/03/2027 00:00:00;15:00:00",
    "2027-03-21T14:00:00Z;",
    "2027-03-21 09:00:00-05:00;",
    "2027-03-21T09:00-05:00;",
    "2027-03-21T16:00+0200;",
  ])("reads %s", async (row) => {
    expect(starts(await readKickoffs([row]))).toEqual(["2027-03-21T14:00"]);
  });

  it("reads back any day as four languages write it", async () => {
    const spelling = fc.record({
      day: fc.integer({ min: 0, max: 1500 }),
      locale: fc.constantFrom(enGB, italian, es, de),
      pattern: fc.constantFrom(
        "P",
        "PP",
        "PPP",
        "PPPP",
        "EEE d MMM yy",
        "EEE dd/MM/yyyy",
        "MMMM d, yyyy",
      ),
    });
    await fc.assert(
      fc.asyncProperty(spelling, async ({ day, locale, pattern }) => {
        const date = new Date(2027, 0, 1 + day, 12);
        const written = format(date, pattern, { locale });
        const reading = await readKickoffs([`${written} 18:45;`], { timeZone: "UTC" });
        expect(starts(reading), written).toEqual([`${format(date, "yyyy-MM-dd")}T18:45`]);
      }),
      { seed: 21, numRuns: 600 },
    );
  });

  it("lets one date settle the order of the whole file", async () => {
    const reading = await readKickoffs(["04/05/2027;15:00", "04/25/2027;15:00"]);
    expect(starts(reading)).toEqual(["2027-04-05T13:00", "2027-04-25T13:00"]);
    expect(reading.problems).toEqual([]);
  });

  it("says which order it took when nothing settles it, and takes the other on request", async () => {
    const taken = await readKickoffs(["04/05/2027;15:00"]);
    expect([starts(taken), taken.problems]).toEqual([
      ["2027-05-04T13:00"],
      [{ row: null, code: "dayFirstAssumed" }],
    ]);
    const other = await readKickoffs(["04/05/2027;15:00"], { dateOrder: "monthFirst" });
    expect(starts(other)).toEqual(["2027-04-05T13:00"]);
  });

  it("carries a season without years over New Year", async () => {
    const reading = await readKickoffs(["20 Sep;15:00", "13 Dec;15:00", "16 May;15:00"], {
      now: new Date("2026-08-20"),
    });
    expect(starts(reading)).toEqual(["2026-09-20T13:00", "2026-12-13T14:00", "2027-05-16T13:00"]);
    expect(reading.problems).toEqual([{ row: null, code: "yearAssumed" }]);
  });

  it("names what cannot be read, and never guesses it", async () => {
    const rows = [
      "31/02/2027;15:00",
      ";15:00",
      "21/03/2027;25:00",
      "21/03/2027;TBC",
      "28/03/2027;02:30",
      "21/03/2027 15:00 PST;",
    ];
    const reading = await readKickoffs(rows);
    expect(reading.rows).toEqual([]);
    expect(reading.problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
      "2 dateInvalid",
      "3 dateMissing",
      "4 timeInvalid",
      "5 timeMissing",
      "6 timeSkipped",
      "7 timeInvalid",
    ]);
    expect(starts(await readKickoffs(rows, { defaultTime: "10:30" }))).toEqual([
      "2027-03-21T09:30",
    ]);
  });
});

describe("a calendar", () => {
  it("writes out a repeat in local time, with its exceptions", async () => {
    const rome = "TZID=Europe/Rome";
    const reading = await read(
      calendarFile([
        [
          "UID:t",
          `DTSTART;${rome}:20270323T203000`,
          "RRULE:FREQ=WEEKLY;COUNT=4",
          `EXDATE;${rome}:20270406T203000`,
          "SUMMARY:Training",
        ],
        [
          "UID:t",
          `RECURRENCE-ID;${rome}:20270413T203000`,
          `DTSTART;${rome}:20270414T190000`,
          "SUMMARY:Training",
        ],
      ]),
    );
    expect(starts(reading)).toEqual(["2027-03-23T19:30", "2027-03-30T18:30", "2027-04-14T17:00"]);
    expect(reading.rows[0]).toMatchObject({ kind: "training", opponent: null });
  });

  it("reads each kind of zone", async () => {
    const outlookZone = [
      "BEGIN:VTIMEZONE",
      "TZID:India Standard Time",
      "BEGIN:STANDARD",
      "DTSTART:16010101T000000",
      "TZOFFSETFROM:+0530",
      "TZOFFSETTO:+0530",
      "END:STANDARD",
      "END:VTIMEZONE",
    ];
    const zones = [";TZID=Europe/London", ";TZID=India Standard Time", ""];
    const file = calendarFile(
      zones.map((zone) => [`DTSTART${zone}:20270321T150000`, "SUMMARY:vs Old Boys"]),
      outlookZone,
    );
    expect(starts(await read(file))).toEqual([
      "2027-03-21T15:00",
      "2027-03-21T09:30",
      "2027-03-21T14:00",
    ]);

    const unknown = calendarFile([["DTSTART;TZID=Club Time:20270321T150000"]]);
    await expect(read(unknown)).rejects.toMatchObject({ code: "import_zone_unknown" });
  });

  it("reads folded lines, and lines that end in spaces", async () => {
    const text = sampleFile("fixtures.ics").toString().replaceAll("\r\n", "  \n");
    const folded = text.replace("Real Navigli", "Real \n Nav\n igli");
    expect(await read(textFile(folded))).toMatchObject({ rows: CLEAN, problems: [] });
  });

  it("asks for the time of an all-day entry", async () => {
    const { problems } = await read(
      calendarFile([["DTSTART;VALUE=DATE:20270321", "SUMMARY:vs Old Boys"]]),
    );
    expect(problems).toMatchObject([
      { row: 1, code: "timeMissing", draft: { date: "2027-03-21", opponent: "Old Boys" } },
    ]);
  });
});
