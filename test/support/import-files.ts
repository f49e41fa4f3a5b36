import { readFileSync } from "node:fs";
import path from "node:path";

import writeXlsxFile from "write-excel-file/node";

const samplePath = (name: string) => path.join(__dirname, "../cases/imports", name);
export const sampleFile = (name: string) => readFileSync(samplePath(name));
export const textFile = (...lines: string[]) => Buffer.from(lines.join("\n"));

/** Each event is its property lines. */
export function calendarFile(events: string[][], preamble: string[] = []) {
  const entries = events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]);
  return Buffer.from(
    ["BEGIN:VCALENDAR", "VERSION:2.0", ...preamble, ...entries, "END:VCALENDAR"].join("\r\n"),
  );
}

type Cell = string | number | null | { value: Date | number; format: string };

export function workbookFile(sheets: Record<string, Cell[][]>) {
  return writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
