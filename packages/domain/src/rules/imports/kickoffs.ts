import { toInstant } from "../zoned-time";
import type { DateOrder } from "./fields";
import type { Cause } from "./problems";
import { readDate, type WrittenDate } from "./written-date";
import { readTime, usesMeridiem } from "./written-time";

export interface KickoffCells {
  date: string;
  time: string;
}

export interface KickoffOptions {
  timeZone: string;
  now: Date;
  dateOrder?: DateOrder;
  /** `HH:mm`, for rows that give no time. */
  defaultTime?: string;
}

interface Kickoff {
  /** The local date and time; each is empty if it could not be read. */
  date: string;
  time: string;
  startsAt: Date | null;
  yearAssumed: boolean;
  cause?: Cause;
}

const WITH_OFFSET =
  /^(\d\d:\d\d)(?::\d\d(?:\.\d+)? ?(-\d\d(?::?\d\d)?)|(?::\d\d(?:\.\d+)?)? ?(?:z|utc|gmt|(?:utc|gmt)?(\+\d\d(?::?\d\d)?)))$/;
const NO_TIME = /^(?:|[-–—?]+|tb[acd]|n\/?[ad]|da definire|por definir|offen)$/i;

/** A 21 in either place settles the order for the whole file. */
export function settleDateOrder(
  rows: readonly KickoffCells[],
  { dateOrder, timeZone }: KickoffOptions,
): { order: DateOrder; isAssumed: boolean } {
  const dates = [...new Set(rows.map(({ date }) => date))]
    .flatMap((cell) => readDate(cell) ?? [])
    .filter(({ swappable }) => swappable);
  const dayFirst = dates.filter(({ day, month }) => day > 12 && month <= 12).length;
  const monthFirst = dates.filter(({ day, month }) => month > 12 && day <= 12).length;
  const isAmerican =
    timeZone.startsWith("America/") && rows.some(({ date, time }) => usesMeridiem(date + time));
  const likelier = monthFirst > dayFirst || (monthFirst === dayFirst && isAmerican);

  const readsBothWays = dates.some(({ day, month }) => day !== month && Math.max(day, month) <= 12);
  return {
    order: dateOrder ?? (likelier ? "monthFirst" : "dayFirst"),
    isAssumed: readsBothWays && dayFirst > 0 === monthFirst > 0,
  };
}

function calendarDate(written: WrittenDate, order: DateOrder, near: Date): string {
  const swap = written.swappable && order === "monthFirst";
  const [day, month] = swap ? [written.month, written.day] : [written.day, written.month];
  const years =
    written.year === null ? [1, 0, -1].map((step) => near.getUTCFullYear() + step) : [written.year];
  const distance = (date: Date): number => Math.abs(date.getTime() - near.getTime());
  const [nearest] = years
    .filter((year) => year >= 2000 && year < 2100)
    .map((year) => new Date(Date.UTC(year, month - 1, day)))
    .filter((date) => date.getUTCDate() === day && date.getUTCMonth() === month - 1)
    .sort((a, b) => distance(a) - distance(b));
  return nearest?.toISOString().slice(0, 10) ?? "";
}

/** The time column, or else what follows the date. There, a bare midnight is a date alone. */
function timeTextOf(cells: KickoffCells, written: WrittenDate | null): string {
  if (!NO_TIME.test(cells.time)) {
    return readTime(cells.time) ?? readDate(cells.time)?.rest ?? cells.time.toLowerCase();
  }
  const rest = written?.rest ?? "";
  return NO_TIME.test(rest) || readTime(rest) === "00:00" ? "" : rest;
}

function instantOf(
  date: string,
  text: string,
  timeZone: string,
): Pick<Kickoff, "time" | "startsAt"> {
  const [, clock, behind, ahead] = WITH_OFFSET.exec(text) ?? [];
  const time = readTime(clock ?? text) ?? "";
  if (date === "" || time === "") return { time, startsAt: null };
  if (!clock) return { time, startsAt: toInstant({ date, time }, timeZone) };

  const offset = (behind ?? ahead ?? "+00").replace(":", "").padEnd(5, "0");
  const startsAt = new Date(`${date}T${time}${offset.slice(0, 3)}:${offset.slice(3)}`);
  return Number.isNaN(startsAt.getTime()) ? { time: "", startsAt: null } : { time, startsAt };
}

/** Call it in file order: a date with no year takes the one nearest to the row before. */
export function kickoffReader(
  order: DateOrder,
  { timeZone, now, defaultTime = "" }: KickoffOptions,
): (cells: KickoffCells) => Kickoff {
  let previous = now;
  return (cells) => {
    const written = readDate(cells.date);
    const date = written ? calendarDate(written, order, previous) : "";
    const timeText = timeTextOf(cells, written) || defaultTime;
    const kickoff = {
      date,
      ...instantOf(date, timeText, timeZone),
      yearAssumed: written?.year === null,
    };
    const failing = (code: Cause["code"], value: string): Kickoff => ({
      ...kickoff,
      cause: { code, value },
    });

    if (date === "") return failing(cells.date === "" ? "dateMissing" : "dateInvalid", cells.date);
    previous = new Date(date);
    if (kickoff.startsAt) return kickoff;
    if (kickoff.time !== "") return failing("timeSkipped", kickoff.time);
    return failing(timeText === "" ? "timeMissing" : "timeInvalid", cells.time || cells.date);
  };
}
