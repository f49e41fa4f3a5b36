import { ApiError } from "@fantamates/domain/contract/api-error";
import { LIMITS } from "@fantamates/domain/rules/limits";
import ICAL from "ical.js";

/** Day by day, enough to come to two 29 Februaries. */
const MOST_CANDIDATES = 3000;
/** After this many years, dates fall on the same weekdays again. */
const CALENDAR_CYCLE_YEARS = 28;

export function unworkableRepeats(): ApiError {
  return new ApiError("import_calendar_too_slow", { rows: LIMITS.importRows });
}

/** ical.js has no setting that limits its search, but puts each candidate through this check. */
class ShortSearch extends ICAL.RecurIterator {
  private candidates = 0;

  override check_contracting_rules(): boolean {
    if (++this.candidates > MOST_CANDIDATES) throw unworkableRepeats();
    return super.check_contracting_rules();
  }
}

/** ical.js would search for ever for a day that never comes, such as each 30 February. */
export function refuseImpossibleRepeat(rule: ICAL.Recur, dtstart: ICAL.Time): void {
  const oneCycle = rule.clone();
  oneCycle.until = dtstart.clone();
  oneCycle.until.year += CALENDAR_CYCLE_YEARS;
  const search = new ShortSearch({ rule: oneCycle, dtstart });
  // Two, since the first may be the start itself, which is never held against the rule.
  const found = [search.next()?.clone(), search.next()];
  // In a yearly or monthly rule, ical.js lets such a day spill into another month.
  const hasSpilled = (start?: ICAL.Time | null): boolean =>
    start
      ? start.compare(dtstart) !== 0 && rule.parts.BYMONTH?.includes(start.month) === false
      : false;
  if (!found[0] || found.some(hasSpilled)) throw unworkableRepeats();
}
