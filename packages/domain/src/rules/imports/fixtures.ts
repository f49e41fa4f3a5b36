import { LIMITS } from "../limits";
import { clubMatcher, clubsIn, findOwnClub } from "./club-names";
import { kindInPlaceOfOpponent, kindNamed } from "./entry-words";
import type { EntryKind, FixtureField } from "./fields";
import { type KickoffCells, type KickoffOptions, kickoffReader, settleDateOrder } from "./kickoffs";
import type { Cause, Reading } from "./problems";
import { cellOf, overflowsHeader, type SheetRow, type Table } from "./table";
import { wordsOf } from "./text";
import { bareOpponent, type Billing, titleReaderFor } from "./titles";
import { readDate } from "./written-date";

interface Fixture {
  kind: EntryKind;
  /** As the calendar has it. */
  title: string | null;
  opponent: string | null;
  place: string | null;
}

interface FixtureRow extends Fixture {
  row: number;
  startsAt: string;
}

export interface FixtureDraft extends Fixture {
  date: string;
  time: string;
}

export interface FixtureOptions extends KickoffOptions {
  teamName: string;
  /** The team's name in this file, where a person has said which it is. */
  club?: string;
}

export interface FixtureReading extends Reading<FixtureRow, FixtureDraft> {
  club: string | null;
  clubs: string[];
  otherClubsRows: number;
}

type FixtureTable = Table<FixtureField>;
type Entry = Billing & KickoffCells & { line: SheetRow };

/** Not a note in some other column, nor a heading such as "Round 2" between the rows. */
function isEntry(table: FixtureTable, line: SheetRow): boolean {
  const filled = line.cells.filter((cell, column) => cell !== "" && table.fields[column]);
  const [only = "", ...others] = filled;
  if (others.length > 0) return true;
  const date = cellOf(table, line, "date");
  return only === date ? readDate(date) !== null : only !== "" && only !== line.cells[0];
}

function entriesOf(table: FixtureTable, ownClub: string): Entry[] {
  const readTitle = titleReaderFor(ownClub);
  const isOwn = clubMatcher(ownClub);
  const hasBothSides = table.fields.includes("home") && table.fields.includes("away");

  return table.rows
    .filter((line) => isEntry(table, line))
    .map((line) => {
      const cell = (field: FixtureField): string => cellOf(table, line, field);
      const pair = [cell("home"), cell("away")];
      let billing: Billing = { kind: "match", sides: [] };
      if (cell("opponent")) billing.sides = [bareOpponent(cell("opponent"))];
      else if (pair.every(Boolean)) billing.sides = pair;
      else if (cell("title")) billing = readTitle(cell("title"));
      else if (hasBothSides) billing = { kind: "other", sides: pair.some(isOwn) ? [] : pair };

      const [typed, status] = [cell("type"), cell("status")].map(wordsOf).map(kindNamed);
      const kind =
        status === "cancelled" && typed !== "training" ? status : (typed ?? billing.kind);
      return { line, kind, sides: billing.sides, date: cell("date"), time: cell("time") };
    });
}

function fixtureOf(table: FixtureTable, entry: Entry, opponent = ""): Fixture {
  const cell = (field: FixtureField): string | null => cellOf(table, entry.line, field) || null;
  const instead = kindInPlaceOfOpponent(opponent);
  return {
    kind: instead ?? entry.kind,
    title: (instead ? opponent : cell("title"))?.slice(0, LIMITS.shortText) ?? null,
    opponent: instead ? null : opponent || null,
    place: cell("place"),
  };
}

function causesOf(table: FixtureTable, { line }: Entry, { opponent, place }: Fixture): Cause[] {
  const tooLong = [opponent, place].find((text) => (text?.length ?? 0) > LIMITS.shortText);
  if (overflowsHeader(table, line)) return [{ code: "extraCells" }];
  return tooLong ? [{ code: "textTooLong", value: tooLong }] : [];
}

/** The entries that are this team's, out of a list that may be a whole league's. */
function ownEntries(
  table: FixtureTable,
  { teamName, club: chosen }: FixtureOptions,
): { all: Entry[]; club: string | null; clubs: string[] } {
  const name = chosen ?? teamName;
  const entries = entriesOf(table, name);
  const pairings = entries.map(({ sides }) => sides).filter((sides) => sides[0] && sides[1]);
  const club = findOwnClub(pairings, name);
  // Titles part more surely once the club's name in this file is known.
  const readAgain = club !== null && club !== name && table.fields.includes("title");
  const clubs = clubsIn(pairings).filter(({ length }) => length <= LIMITS.shortText);
  return { all: readAgain ? entriesOf(table, club) : entries, club, clubs };
}

export function readFixtures(table: FixtureTable, options: FixtureOptions): FixtureReading {
  const { all, club, clubs } = ownEntries(table, options);
  const reading: FixtureReading = { rows: [], problems: [], club, clubs, otherClubsRows: 0 };
  const has = (field: FixtureField): boolean => table.fields.includes(field);
  if (all.length === 0 || !has("date")) {
    const code = table.rows.length === 0 || has("date") ? "noRows" : "noDateColumn";
    return { ...reading, problems: [{ row: null, code }] };
  }

  const { order, isAssumed } = settleDateOrder(all, options);
  const readKickoff = kickoffReader(order, options);
  const isOwn = club === null ? (): boolean => false : clubMatcher(club);
  const notes = new Set<Cause["code"]>();
  if (club === null && clubs.length > 0) notes.add("teamUnknown");
  if (!has("opponent") && !has("title") && !(has("home") && has("away")))
    notes.add("noOpponentColumn");
  if (isAssumed) notes.add(`${order}Assumed`);

  for (const entry of all) {
    const isPairing = entry.sides.length === 2 && entry.sides.some(Boolean);
    if (isPairing && !entry.sides.some(isOwn)) {
      reading.otherClubsRows += 1;
      continue;
    }
    const [home, away] = entry.sides;
    const isAtHome = isPairing && away !== club && isOwn(home ?? "");
    const fixture = fixtureOf(table, entry, isAtHome ? away : home);
    const { date, time, startsAt, yearAssumed, cause } = readKickoff(entry);
    const causes = [...causesOf(table, entry, fixture), ...(cause ? [cause] : [])];
    const { row } = entry.line;

    if (yearAssumed) notes.add("yearAssumed");
    if (startsAt && causes.length === 0) {
      reading.rows.push({ row, startsAt: startsAt.toISOString(), ...fixture });
    }
    const draft = { date, time, ...fixture };
    reading.problems.push(...causes.map((found) => ({ row, ...found, draft })));
  }
  reading.problems.unshift(...[...notes].map((code) => ({ row: null, code })));
  return reading;
}
