import type { SheetRow } from "@fantamates/domain/rules/imports/table";
import Papa from "papaparse";

import { collectRow } from "./sheet-rows";

const SEPARATORS = ["\t", ";", ",", "|"];
const SAMPLE = { lines: 60, characters: 100_000 };
const SEPARATOR_HINT = /^"?sep=."?$/im;

/** Papa's own guess is thrown by a title above the header, so count the rows that agree. */
function likeliestSeparator(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const widths = Papa.parse<string[]>(text.slice(0, SAMPLE.characters), {
      delimiter,
      preview: SAMPLE.lines,
    })
      .data.map((cells) => cells.length)
      .filter((width) => width > 1);
    const agreeing = widths.map((width) => widths.filter((other) => other === width).length);
    return { delimiter, rows: Math.max(0, ...agreeing), width: Math.max(0, ...widths) };
  });
  return scores.sort((a, b) => b.rows - a.rows || b.width - a.width)[0]?.delimiter ?? ",";
}

/** Null where a stray quotation mark would swallow the rows after it. */
function parseWhole(text: string, delimiter: string): SheetRow[] | null {
  const rows: SheetRow[] = [];
  let row = 0;
  let isWellQuoted = true;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      isWellQuoted = errors.length === 0;
      if (isWellQuoted) collectRow(rows, ++row, data);
      else parser.abort();
    },
  });
  return isWellQuoted ? rows : null;
}

function parseLineByLine(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  text.split("\n").forEach((line, index) => {
    const parsed = line.includes('"') ? Papa.parse<string[]>(line, { delimiter }) : undefined;
    const cells = parsed?.errors.length === 0 ? parsed.data.flat() : line.split(delimiter);
    collectRow(rows, index + 1, cells);
  });
  return rows;
}

export function readDelimited(written: string): SheetRow[] {
  const text = written.replace(SEPARATOR_HINT, "");
  const delimiter = likeliestSeparator(text);
  // A quotation mark opens a cell only straight after the separator.
  const closedUp = text.replace(new RegExp(`[${delimiter}] {1,9}"(?!")`, "g"), `${delimiter}"`);
  return parseWhole(closedUp, delimiter) ?? parseLineByLine(closedUp, delimiter);
}
