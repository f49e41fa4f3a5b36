import type ICAL from "ical.js";

/** After this many years, dates fall on the same weekdays again. */
const CALENDAR_CYCLE_YEARS = 28;
/** Day by day, enough to come to a 29 February. */
const MOST_STEPS = 3000;
const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const DAILY_OR_OFTENER = ["DAILY", "HOURLY", "MINUTELY", "SECONDLY"];

/** In such a rule, months, days and weekdays only leave dates out. */
function leavesOutEveryDay({ freq, interval, parts }: ICAL.Recur, start: ICAL.Time): boolean {
  const daysApart = freq === "DAILY" ? interval : 1;
  for (let step = 1; step <= MOST_STEPS; step++) {
    const day = new Date(Date.UTC(start.year, start.month - 1, start.day + step * daysApart));
    const isLeftOut =
      parts.BYMONTH?.includes(day.getUTCMonth() + 1) === false ||
      parts.BYMONTHDAY?.includes(day.getUTCDate()) === false ||
      parts.BYDAY?.every((weekday) => weekday !== WEEKDAYS[day.getUTCDay()]);
    if (!isLeftOut) return false;
  }
  return true;
}

/** Whether it names a day that never comes, such as each 30 February. */
export function isImpossible(rule: ICAL.Recur, dtstart: ICAL.Time): boolean {
  // Asked first, since ical.js would search for that day for ever.
  if (DAILY_OR_OFTENER.includes(rule.freq) && leavesOutEveryDay(rule, dtstart)) return true;

  const oneCycle = rule.clone();
  oneCycle.until = dtstart.clone();
  oneCycle.until.year += CALENDAR_CYCLE_YEARS;
  const search = oneCycle.iterator(dtstart);
  // Two, since the first may be the start itself, which is never held against the rule.
  const found = [search.next()?.clone(), search.next()];
  // In a yearly or monthly rule, ical.js lets such a day spill into another month.
  const hasSpilled = (start?: ICAL.Time | null): boolean =>
    start
      ? start.compare(dtstart) !== 0 && rule.parts.BYMONTH?.includes(start.month) === false
      : false;
  return !found[0] || found.some(hasSpilled);
}
