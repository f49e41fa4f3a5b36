import { recognisePlayers } from "@fantamates/domain/rules/imports/known-players";
import { guardText } from "@fantamates/domain/rules/spreadsheet-text";
import { readRosterFile } from "@fantamates/server/features/imports/readings";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { sampleFile, textFile, workbookFile } from "../support/import-files";

const CLEAN = [
  { name: "Gigi Ferri", role: "GK", cost: 12 },
  { name: "Samir Haddad", role: "DEF", cost: 16 },
  { name: "Niccolò D'Amico", role: "MID", cost: 18 },
  { name: "José Muñoz", role: "FWD", cost: 31 },
];
const TABLE = [["name", "role", "cost"], ...CLEAN.map((player) => Object.values(player))];

const read = (...lines: string[]) => readRosterFile(textFile(...lines), {});
const namesAndRoles = async (...lines: string[]) =>
  (await read(...lines)).rows.map(({ name, role }) => (role ? `${name}: ${role}` : name));

describe("a roster file", () => {
  it.each(["clean", "italian-excel", "team-app", "german", "spanish"])(
    "reads roster-%s.csv",
    async (kind) => {
      const reading = await readRosterFile(sampleFile(`roster-${kind}.csv`), {});
      expect(reading).toMatchObject({ rows: CLEAN, problems: [] });
    },
  );

  it("reads the same however it was saved", async () => {
    const saving = fc.record({
      separator: fc.constantFrom(",", ";", "\t", "|", ", "),
      newline: fc.constantFrom("\n", "\r\n", "\r", "\n\n"),
      quote: fc.constantFrom("", '"'),
      above: fc.constantFrom(
        [],
        ["Rosa 2026/27"],
        ["Players", ""],
        ["Exported: 8 Jan, 10:15; by Carla"],
      ),
      order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      shout: fc.boolean(),
      form: fc.constantFrom("NFC", "NFD"),
      mark: fc.constantFrom("", "\uFEFF"),
    });
    await fc.assert(
      fc.asyncProperty(
        saving,
        async ({ separator, newline, quote, above, order, shout, form, mark }) => {
          const lines = TABLE.map((cells) =>
            order.map((column) => `${quote}${cells[column] ?? "note"}${quote}`).join(separator),
          ).map((line, index) => (shout && index === 0 ? line.toUpperCase() : line));
          const text = mark + [...above, ...lines].join(newline).normalize(form);
          expect(await read(text)).toMatchObject({ rows: CLEAN, problems: [] });
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });

  it("finds the roster's sheet in a workbook, or reads the one chosen", async () => {
    const file = await workbookFile({
      Notes: [["Kit order"]],
      Rosa: TABLE,
      Guests: [["Name"], ["Ugo Re"]],
    });
    expect(await readRosterFile(file, {})).toMatchObject({ rows: CLEAN, sheet: "Rosa" });
    expect((await readRosterFile(file, { sheet: "Guests" })).rows).toMatchObject([
      { name: "Ugo Re" },
    ]);
  });

  it("tells columns by their contents when there is no header, and takes no shirt for a cost", async () => {
    expect(
      (await read(...TABLE.slice(1).map((cells) => `7;${cells.join(";")}`))).rows,
    ).toMatchObject(CLEAN);
    expect((await read("Gigi,Ferri,1", "Samir,Haddad,4")).rows).toMatchObject([
      { name: "Gigi Ferri", cost: null },
      { name: "Samir Haddad", cost: null },
    ]);
  });

  it("takes a person's word on the columns", async () => {
    const file = textFile("Who,Role,Cost", "Gigi Ferri,GK,12");
    expect((await readRosterFile(file, {})).problems).toEqual([
      { row: null, code: "noNameColumn" },
    ]);
    const { rows } = await readRosterFile(file, { columns: ["name", "role", null] });
    expect(rows).toMatchObject([{ name: "Gigi Ferri", role: "GK", cost: null }]);
  });

  it("names each problem with its row, and keeps the other rows", async () => {
    const { rows, problems } = await read(
      "name,role,cost",
      "Gigi Ferri,Wizard,12",
      "",
      "Samir Haddad,DEF,51",
      "Tom Keller,MID,9.5",
      ",FWD,3",
      "Rossi, Luca,MID,10",
      '"Bomber" Riva,FWD,20',
      "Total,,105",
    );
    expect(rows).toMatchObject([{ row: 8, name: '"Bomber" Riva' }]);
    expect(problems.slice(0, 5)).toMatchObject([
      { row: 2, code: "roleUnknown", value: "Wizard", draft: { name: "Gigi Ferri", cost: 12 } },
      { row: 4, code: "costInvalid" },
      { row: 5, code: "costInvalid" },
      { row: 6, code: "nameMissing" },
      { row: 7, code: "extraCells" },
    ]);
  });

  it("skips a row of units, and straightens a word processor's apostrophe", async () => {
    expect(await read("name,role,cost", ",,(credits)", "Niccolò D’Amico,MID,18 cr")).toMatchObject({
      rows: [CLEAN[2]],
      problems: [],
    });
  });

  it.each([
    ["Central midfielder", "MID"],
    ["Left wing back", "DEF"],
    ["Esterno d'attacco", "FWD"],
    ["GK / striker", "GK"],
  ])("reads the role %s", async (written, role) => {
    expect((await read("name,role", `Ugo Re,${written}`)).rows).toMatchObject([{ role }]);
  });

  it("does not take a first row that says Player for a header", async () => {
    expect(await namesAndRoles("Gigi Ferri,Player", "Ugo Re,Player")).toEqual([
      "Gigi Ferri",
      "Ugo Re",
    ]);
  });

  it("marks coaches as staff, and takes roles from headings", async () => {
    const { rows } = await read("Nome;Ruolo", "Carla Conti;Allenatore", "Portieri;", "Gigi Ferri;");
    expect(rows).toMatchObject([{ isStaff: true }, { name: "Gigi Ferri", role: "GK" }]);
  });

  it("takes the guard off text that an export protected", async () => {
    const names = ["=SUM(A1)", "+39 Luca", "007", "'Ntoni"];
    expect(await namesAndRoles("name", ...names.map(guardText))).toEqual(names);
  });
});

describe("a pasted list", () => {
  it("gives the names alone", async () => {
    const { rows, problems } = await readRosterFile(sampleFile("roster-pasted-from-chat.txt"), {});
    expect(rows).toMatchObject(CLEAN.map(({ name }) => ({ name, role: null, cost: null })));
    expect(problems).toEqual([]);
  });

  it.each([
    [
      ["Gigi Ferri portiere", "Ugo Porta +39 333 1234567", "Tom MID 12"],
      ["Gigi Ferri: GK", "Ugo Porta", "Tom: MID"],
    ],
    [["Gigi, Samir e Tom Keller"], ["Gigi", "Samir", "Tom Keller"]],
    [
      ["Gigi Ferri, Samir Haddad", "Tom Keller, Ugo Re"],
      ["Gigi Ferri", "Samir Haddad", "Tom Keller", "Ugo Re"],
    ],
    [
      ["Convocati:", "1️⃣ Gigi 🧤", "✅ 2. *Samir*", "3.", "4-Tom"],
      ["Gigi", "Samir", "Tom"],
    ],
    [
      ["Players", "1 Gigi (GK)", "2 Samir ✅"],
      ["Gigi: GK", "Samir"],
    ],
    [
      ["[08/01/27, 10:15] Carla: 1. Gigi", "2. Samir"],
      ["Gigi", "Samir"],
    ],
    [
      ["Gigi (P)", "Samir - difensore", "Tom MID", "Luca D", "Ugo Del Piero"],
      ["Gigi: GK", "Samir: DEF", "Tom: MID", "Luca D", "Ugo Del Piero"],
    ],
    [
      ["Portieri: Gigi, Ugo", "*Difensori*", "- Samir"],
      ["Gigi: GK", "Ugo: GK", "Samir: DEF"],
    ],
    [
      ["Ferri", "Porta", "Haddad"],
      ["Ferri", "Porta", "Haddad"],
    ],
  ])("reads %j", async (lines, expected) => {
    expect(await namesAndRoles(...lines)).toEqual(expected);
  });

  it("does not take the chat around the list for players", async () => {
    const { rows, problems } = await read(
      "Calcetto giovedì",
      "1. Gigi",
      "2. Samir",
      "3. Tom",
      "Chi manca?",
    );
    expect(rows).toHaveLength(3);
    expect(problems).toMatchObject([
      { row: 1, code: "notAName" },
      { row: 5, code: "notAName" },
    ]);
  });
});

it("recognises players whatever the case, accents or order of their names", () => {
  const members = [
    { id: "a", name: "Niccolò D'Amico", role: "MID" as const, cost: 10, active: true },
    { id: "b", name: "Gigi Ferri", role: "MID" as const, cost: 10, active: true },
    { id: "c", name: "Tom Keller", role: "MID" as const, cost: 10, active: false },
  ];
  const players = ["D’AMICO Niccolo", "Gigi Ferri", "Tom Keller", "Ugo Re", "ugo re"].map(
    (name) => ({
      name,
      role: null,
      cost: name === "Gigi Ferri" ? 12 : null,
    }),
  );
  const standings = recognisePlayers(players, members).map(({ standing }) => standing);
  expect(standings).toEqual(["known", "changed", "former", "new", "repeated"]);
});
