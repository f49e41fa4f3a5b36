import { keyOf, vocabulary, withoutBrackets } from "./text";

export interface SheetRow {
  row: number;
  /** Tidied, and with no empty cell at the end. */
  cells: string[];
  /** How many cells were written, the empty ones at the end too. */
  width: number;
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface Table<Field> {
  sheet: string;
  /** Empty when no row names the columns. */
  header: string[];
  headerWidth: number;
  /** What each column holds. */
  fields: (Field | null)[];
  rows: SheetRow[];
}

export interface Column<Field> {
  header: string;
  sample: string;
  field: Field | null;
}

type HeaderWords<Field> = ReadonlyMap<string, { field: Field; rank: number }>;

export const ROWS_ABOVE_TABLE = 30;
const LONGEST_HEADER = 80;
const SAMPLE_ROWS = 50;

/** Where two columns could be one field, the one whose word is listed first is taken. */
export function headerWords<Field extends string>(
  fields: readonly Field[],
  words: Record<Field, string>,
): HeaderWords<Field> {
  return new Map(
    fields.flatMap((field) =>
      [...vocabulary(words[field])].map((word, rank) => [word, { field, rank }] as const),
    ),
  );
}

function fieldsNamed<Field>(cells: string[], words: HeaderWords<Field>): (Field | null)[] {
  const named = cells.map((cell) =>
    cell.length > LONGEST_HEADER ? undefined : words.get(keyOf(withoutBrackets(cell))),
  );
  return named.map((word, column) => {
    if (!word || named.indexOf(word) < column) return null;
    const outranked = named.some((other) => other?.field === word.field && other.rank < word.rank);
    return outranked ? null : word.field;
  });
}

const countOf = (values: unknown[]): number => values.filter(Boolean).length;

function recurs(cells: string[], column: number, rows: SheetRow[]): boolean {
  const isAnotherRow = (other: string[]): boolean =>
    other.length === cells.length && other.some((cell, place) => cell !== cells[place]);
  return rows.some((other) => other.cells[column] === cells[column] && isAnotherRow(other.cells));
}

/** The table under the row that names the most fields, in whichever sheet that is. */
export function findTable<Field>(
  sheets: Sheet[],
  words: HeaderWords<Field>,
  isValue: (cell: string) => boolean,
): Table<Field> {
  const first = sheets.find((sheet) => sheet.rows.length > 0);
  let best: Table<Field> = {
    sheet: first?.name ?? "",
    header: [],
    headerWidth: Infinity,
    fields: [],
    rows: first?.rows ?? [],
  };
  for (const { name, rows } of sheets) {
    const top = rows.slice(0, ROWS_ABOVE_TABLE);
    top.forEach(({ cells, width }, index) => {
      const fields = fieldsNamed(cells, words);
      // "Player" or "Home" is a value when it stands beside one, or recurs down its column.
      const holdsValues = (): boolean =>
        cells.some((cell, column) => (fields[column] ? recurs(cells, column, top) : isValue(cell)));
      if (countOf(fields) > countOf(best.fields) && (countOf(fields) > 2 || !holdsValues())) {
        best = {
          sheet: name,
          header: cells,
          headerWidth: width,
          fields,
          rows: rows.slice(index + 1),
        };
      }
    });
  }
  const headerLine = best.header.join("\n");
  return { ...best, rows: best.rows.filter(({ cells }) => cells.join("\n") !== headerLine) };
}

export function cellOf<Field>(table: Table<Field>, { cells }: SheetRow, field: Field): string {
  return cells[table.fields.indexOf(field)] ?? "";
}

/** A separator inside an unquoted value pushes the cells after it into the wrong columns. */
export function overflowsHeader(table: Table<unknown>, { cells }: SheetRow): boolean {
  return cells.length > table.headerWidth;
}

/** The first filled cells of each column. */
export function samplesOf({ header, rows }: Table<unknown>): string[][] {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const width = Math.max(header.length, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) =>
    sample.map(({ cells }) => cells[column] ?? "").filter(Boolean),
  );
}

export function columnsOf<Field>(table: Table<Field>): Column<Field>[] {
  return samplesOf(table).map(([sample = ""], column) => ({
    header: (table.header[column] ?? "").slice(0, LONGEST_HEADER),
    sample: sample.slice(0, LONGEST_HEADER),
    field: table.fields[column] ?? null,
  }));
}

export function mostly<Value>(values: Value[], test: (value: Value) => boolean): boolean {
  return values.filter(test).length * 2 > values.length;
}
