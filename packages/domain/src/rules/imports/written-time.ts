import { fold } from "./text";

const LONGEST_TIME = 60;
const MINUTES_A_DAY = 1440;
const FILLER = /\b(?:alle|ore|a las?|at|um|ab|ko|kick-? ?off)\b|^h\b|(?:uhr|horas|hrs?|hs)\b\.?/g;
const CLOCK = /^(\d{1,2})(?:[:.,h']?(\d\d)(?:[:.]\d\d(?:\.\d+)?)?|[.,]([03]))? ?h?\.?$/;
const MERIDIEM = /([ap])\.? ?m\b\.?/;
const DAY_FRACTION = /^0[.,](?:\d{3,}|[5-9]|75)$/;

function clockOf(minutes: number): string {
  const pad = (value: number): string => String(value).padStart(2, "0");
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

function minutesOf(text: string, meridiem: string | undefined): number | null {
  const [, hours, minutes, tens = "0"] = CLOCK.exec(text.replace(MERIDIEM, "").trim()) ?? [];
  // A spreadsheet keeps 15.30 as the number 15.3.
  const [hour, minute] = [Number(hours), Number(minutes ?? `${tens}0`)];
  if (hours === undefined || hour > 23 || minute > 59) return null;
  if (!meridiem || (hour > 12 && meridiem === "p")) return hour * 60 + minute;
  return hour > 12 ? null : ((hour % 12) + (meridiem === "p" ? 12 : 0)) * 60 + minute;
}

/** `HH:mm` from "15.00", "ore 15", "3 p.m." or "15:00–16:45"; null from anything else. */
export function readTime(text: string): string | null {
  if (text.length > LONGEST_TIME) return null;
  const bare = fold(text).replace(FILLER, " ").trim();
  if (DAY_FRACTION.test(bare)) {
    return clockOf(Math.round(Number(bare.replace(",", ".")) * MINUTES_A_DAY) % MINUTES_A_DAY);
  }

  const [start = "", end = "", ...more] = bare.split(/[-–—]| to | bis /);
  const endMeridiem = MERIDIEM.exec(end)?.[1];
  const startMeridiem = MERIDIEM.exec(start)?.[1];
  const from = minutesOf(start, startMeridiem ?? endMeridiem);
  const until = end === "" ? MINUTES_A_DAY : minutesOf(end, endMeridiem);
  if (from === null || until === null || more.length > 0) return null;
  // In "11:00–1:00 pm" the start is before noon.
  const borrowedWrongly = !startMeridiem && endMeridiem === "p" && from > until;
  return clockOf(borrowedWrongly ? from - MINUTES_A_DAY / 2 : from);
}

export function usesMeridiem(text: string): boolean {
  return /\d ?[ap]\.?m\b/i.test(text);
}
