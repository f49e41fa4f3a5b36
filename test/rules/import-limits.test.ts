import { ApiError } from "@fantamates/domain/contract/api-error";
import { schemas } from "@fantamates/domain/contract/schemas";
import { readFixturesFile, readRosterFile } from "@fantamates/server/features/imports/readings";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import { calendarFile, sampleFile, textFile, workbookFile } from "../support/import-files";

const AURORA = { teamName: "ASD Aurora", timeZone: "Europe/Rome", now: new Date("2027-01-08") };
const SHEET = "xl/worksheets/sheet1.xml";

const refusalOf = (file: Uint8Array, filename?: string) =>
  readFixturesFile(file, { ...AURORA, filename }).then(
    () => "read",
    (error: ApiError) => error.code,
  );

async function editedWorkbook(edit: (xml: string) => string) {
  const parts = unzipSync(await workbookFile({ Rosa: [["name"], ["Gigi Ferri"]] }));
  return zipSync({ ...parts, [SHEET]: strToU8(edit(strFromU8(parts[SHEET]!))) }, { level: 1 });
}

const repeating = (rule: string) =>
  calendarFile([["DTSTART:20270323T203000Z", `RRULE:${rule}`, "SUMMARY:Training"]]);

describe("a file over a limit", () => {
  it("is read at 5,000 rows and refused at 5,001", async () => {
    const players = (count: number) =>
      Array.from({ length: count }, (_, index) => `Player ${index}`);
    expect((await readRosterFile(textFile("name", ...players(5000)), {})).rows).toHaveLength(5000);
    await expect(readRosterFile(textFile("name", ...players(5001)), {})).rejects.toMatchObject({
      code: "import_too_many_rows",
    });
  });

  it("is refused when it is small only until unpacked", async () => {
    expect(await refusalOf(await editedWorkbook((xml) => xml + " ".repeat(22e6)))).toBe(
      "import_unpacks_too_large",
    );
  });

  it("is refused for one value in a sheet's far corner, but not for formatting there", async () => {
    const withCorner = (cell: string) =>
      editedWorkbook((xml) =>
        xml.replace("</sheetData>", `<row r="1048576">${cell}</row></sheetData>`),
      );
    expect(await refusalOf(await withCorner('<c r="XFD1048576"><v>1</v></c>'))).toBe(
      "import_too_many_cells",
    );
    expect(await refusalOf(await withCorner('<c r="XFD1048576"/>'))).toBe("read");
  });

  it.each([
    ["FREQ=WEEKLY", "import_endless_repeat"],
    ["FREQ=SECONDLY;COUNT=999999999", "import_too_many_rows"],
  ])("is refused for the repeat %s", async (rule, code) => {
    expect(await refusalOf(repeating(rule))).toBe(code);
  });
});

describe("a repeat is tried out before it is written out", () => {
  const tryOut = (rule: string) => refusalOf(repeating(`${rule};COUNT=5`));

  it.each([
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=DAILY;INTERVAL=7;BYDAY=MO",
    "FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=MONTHLY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
    "FREQ=YEARLY;BYMONTH=2;BYDAY=1MO;BYMONTHDAY=20",
  ])("%s never comes, and is refused", async (rule) => {
    expect(await tryOut(rule)).toBe("import_repeat_impossible");
  });

  it.each([
    "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29",
    "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH",
    "FREQ=MONTHLY;BYDAY=-1SU",
    "FREQ=YEARLY;BYMONTH=12;BYMONTHDAY=26",
    "FREQ=MONTHLY;BYMONTH=3,4,5;BYDAY=3SU",
    "FREQ=YEARLY;INTERVAL=30",
  ])("%s passes", async (rule) => {
    expect(await tryOut(rule)).toBe("read");
  });
});

describe("a file that cannot be read", () => {
  it.each([
    [Buffer.from("name\nNiccolò", "latin1"), "rosa.csv", "import_not_utf8"],
    [Buffer.from("\uFEFFname\nGigi", "utf16le"), "rosa.txt", "import_not_utf8"],
    [Buffer.from([0xd0, 0xcf, 0x11, 0xe0]), "rosa.XLS", "import_format_unknown"],
    [zipSync({ "content.xml": strToU8("<a/>") }), "rosa.xlsx", "import_workbook_unreadable"],
    [sampleFile("fixtures.ics").subarray(0, 200), "league.ics", "import_calendar_unreadable"],
  ])("names the cause (%#)", async (file, filename, code) => {
    expect(await refusalOf(file, filename)).toBe(code);
  });
});

describe("whatever a file holds", () => {
  const fragment = fc.constantFrom(
    ..."21 03 2027 15 00 99 0 / . : - – , ; \" ' ( ) [ @ + T Z pm h de mar marzo vs at Aurora GK Cup ⚽ \0 \n é".split(
      " ",
    ),
    " ",
    " - ",
  );
  const cell = fc.oneof(
    fc.string({ unit: fragment, maxLength: 12 }),
    fc.string({ unit: "binary" }),
    fc.constantFrom("21/03/2027", "15:00"),
  );
  const header = fc.constantFrom(
    "",
    "date\ttime\ttitle\tplace",
    "date\ttime\thome\taway",
    "name\trole\tcost",
  );

  async function expectImportable(file: Uint8Array) {
    try {
      const fixtures = await readFixturesFile(file, AURORA);
      const roster = await readRosterFile(file, {});
      if (fixtures.rows.length > 0) schemas.importFixtures.body.parse({ rows: fixtures.rows });
      if (roster.rows.length > 0) schemas.importRoster.body.parse({ rows: roster.rows });
    } catch (error) {
      expect(error).toBeInstanceOf(ApiError);
    }
  }

  it("gives rows that can be imported, or a refusal", async () => {
    const table = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(header, table, (first, rows) =>
        expectImportable(textFile(first, ...rows.map((cells) => cells.join("\t")))),
      ),
      { seed: 7, numRuns: 800 },
    );
  });

  it("does so too for a damaged calendar or workbook", async () => {
    const files = [
      sampleFile("fixtures.ics"),
      await workbookFile({ Rosa: [["name"], ["Gigi Ferri"]] }),
    ];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), fc.nat(), fc.nat(127), (file, place, byte) =>
        expectImportable(Uint8Array.from(file).with(place % file.length, byte)),
      ),
      { seed: 8, numRuns: 300 },
    );
  });

  // A pattern that backtracks would take hours over these, and so fail on the test's timeout.
  it.each([" ", "1", "(", "-", "a ", ", ", '"', "\r", "a:", "vs ", "BEGIN:VCALENDAR\n"])(
    "gets through a long run of %j",
    async (unit) => {
      const run = unit.repeat(150_000 / unit.length);
      for (const first of ["", "date\ttime\ttitle", "name\trole\tcost"]) {
        await expectImportable(textFile(first, `x${run}x\t${run}\t${run}`));
      }
    },
  );
});
