import type ICAL from "ical.js";

/** After this many years, dates fall on the same weekdays again. */
const CALENDAR_CYCLE_YEARS = 28;

/**
 * Whether it names a day that never comes, such as each 30 February. Over a daily rule of that
 * kind ical.js searches for ever, and only the reading's time limit stops it.
 */
export function isImpossible(rule: ICAL.Recur, dtstart: ICAL.Time): boolean {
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
