import { DAY_MS } from "../calendar-dates";
import { fold } from "./text";

export interface WrittenDate {
  year: number | null;
  month: number;
  day: number;
  /** Written as numbers alone, and read day first: `day` and `month` may be the other way round. */
  swappable: boolean;
  /** The rest of the cell, which may be a time. */
  rest: string;
}

const LONGEST_DATE = 80;

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function namesOf(part: "month" | "weekday", dates: Date[]): string[][] {
  return ["en", "it", "es", "de", "de-AT"].map((language) => {
    const names = new Intl.DateTimeFormat(language, { [part]: "long", timeZone: "UTC" });
    return dates.map((date) => fold(names.format(date)));
  });
}

const FIRSTS = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2001, month, 1)));
const MONTHS = namesOf("month", FIRSTS);
const WEEKDAYS = namesOf("weekday", FIRSTS).flat();

function monthNamed(word: string): number | undefined {
  const start = word.replace("maerz", "marz").replace("mrz", "marz");
  return MONTHS.map((names) => names.findIndex((name) => name.startsWith(start)) + 1).find(Boolean);
}

// Digits that run on into ":" or ".30" are an hour, not a year.
const YEAR = String.raw`(?<year>\d{4}|\d\d(?![.,]\d|:| ?(?:h|uhr|[ap]m)))(?!\d)`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|o|°)?`;
const NAME = String.raw`(?<name>[a-z]{3,})\.?`;
const THEN_YEAR = String.raw`(?:[ ,/'-]{0,2}(?:del? )?${YEAR})?`;
const START = String.raw`(?<![\d:])`;

const SPELLINGS = [
  String.raw`${START}(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?!\d)t?`,
  String.raw`^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(?:t|$| )`,
  String.raw`${START}(?<day>\d{1,2})[-/.] ?(?<either>\d{1,2})[-/.] ?${YEAR}`,
  String.raw`${START}${DAY}[ ./-]{0,2}(?:de |of )?${NAME}${THEN_YEAR}`,
  String.raw`\b${NAME}[ /-]?${DAY}(?![\d:/]|\.\d)${THEN_YEAR}`,
  String.raw`${START}(?<day>\d{1,2})[-/.](?<either>\d{1,2})(?![\d/]|[.-]\d)\.?`,
].map((source) => new RegExp(source, "g"));

function restOf(text: string, date: string): string {
  return text
    .replace(date, " ")
    .replace(/\b[a-z]{2,}\b\.?/g, (word) =>
      WEEKDAYS.some((name) => name.startsWith(word.replace(".", ""))) ? "" : word,
    )
    .replace(/^[\s,.|@()–-]+|[\s,|()–-]+$/g, "");
}

function readSerial(text: string): WrittenDate | null {
  const [, days, fraction] = /^([3-7]\d{4})(?:[.,](\d+))?$/.exec(text) ?? [];
  if (!days) return null;
  const date = new Date(SPREADSHEET_EPOCH + Number(days) * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    swappable: false,
    rest: fraction ? `0.${fraction.padEnd(3, "0")}` : "",
  };
}

/** Finds the date in a cell, in figures or in English, Italian, Spanish or German words. */
export function readDate(cell: string): WrittenDate | null {
  if (cell.length > LONGEST_DATE) return null;
  // Seconds tell the offset in "T09:00-05:00" from the end of a range such as "09:00-11:00".
  const text = fold(cell).replace(/\dt\d\d:\d\d(?=-)/, "$&:00");
  for (const spelling of SPELLINGS) {
    for (const match of text.matchAll(spelling)) {
      const { year, month, either, name, day } = match.groups ?? {};
      const monthNumber = name ? monthNamed(name) : Number(month ?? either);
      if (!monthNumber) continue;
      return {
        year: year ? Number(year.padStart(4, "20")) : null,
        month: monthNumber,
        day: Number(day),
        swappable: either !== undefined,
        rest: restOf(text, match[0]),
      };
    }
  }
  return readSerial(text);
}
