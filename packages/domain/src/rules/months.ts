import { daysBetween, plusDays } from "./calendar-dates";

/** `2027-03` for any day of March 2027. */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function plusMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

/** The weeks that a month touches, each from Monday to Sunday. */
export function weeksOf(month: string): string[][] {
  const first = `${month}-01`;
  const monday = plusDays(first, -((new Date(first).getUTCDay() + 6) % 7));
  const length = Math.ceil(daysBetween(monday, `${plusMonths(month, 1)}-01`) / 7);
  return Array.from({ length }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => plusDays(monday, 7 * week + day)),
  );
}
