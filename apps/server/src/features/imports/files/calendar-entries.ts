import { ApiError } from "@fantamates/domain/contract/api-error";
import { LONGEST_QUOTE } from "@fantamates/domain/rules/imports/problems";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { isTimeZone } from "@fantamates/domain/rules/zone-names";
import ICAL from "ical.js";

import { isImpossible } from "./calendar-repeats";
import { tooManyRows } from "./sheet-rows";

export interface CalendarEntry {
  /** ISO 8601: a date, a local time, or an instant in UTC. Empty if the entry has none. */
  start: string;
  /** The IANA zone of a local time, when the entry names one. */
  zone?: string;
  title: string;
  place: string;
  category: string;
  status: string;
}

/** Longer than any text that can be imported. A repeat would multiply the rest. */
const LONGEST_TEXT = 500;

function textOf(event: ICAL.Component, property: string): string {
  return String(event.getFirstPropertyValue(property) ?? "").slice(0, LONGEST_TEXT);
}

/** Some calendars put a prefix before the zone, as in "/mozilla.org/20050126_1/Europe/Rome". */
function ianaZone(tzid: string): string | undefined {
  return [tzid, tzid.split("/").slice(-2).join("/")].find(isTimeZone);
}

function startsOf(event: ICAL.Component): ICAL.Time[] {
  const dtstart = event.getFirstPropertyValue("dtstart");
  if (!(dtstart instanceof ICAL.Time)) return [];
  const rules = event
    .getAllProperties("rrule")
    .map((rule) => rule.getFirstValue())
    .filter((rule) => rule instanceof ICAL.Recur);
  if (rules.length === 0 && !event.hasProperty("rdate")) return [dtstart];

  const title = textOf(event, "summary").slice(0, LONGEST_QUOTE);
  if (rules.some((rule) => !rule.isFinite()))
    throw new ApiError("import_endless_repeat", { title, rows: LIMITS.importRows });
  if (rules.some((rule) => isImpossible(rule, dtstart)))
    throw new ApiError("import_repeat_impossible", { title });

  const expansion = new ICAL.RecurExpansion({ component: event, dtstart });
  // With dates alone and no rule, the expansion leaves out the first.
  const starts = rules.length === 0 ? [dtstart] : [];
  for (let start = expansion.next(); start; start = expansion.next()) {
    if (starts.at(-1)?.compare(start) !== 0) starts.push(start);
    if (starts.length > LIMITS.importRows) throw tooManyRows();
  }
  return starts;
}

function startReader(): (
  event: ICAL.Component,
  start: ICAL.Time,
) => Pick<CalendarEntry, "start" | "zone"> {
  const zones = new Map<string, string | undefined>();
  return (event, start) => {
    const tzid = event.getFirstProperty("dtstart")?.getFirstParameter("tzid");
    const isUtc = start.zone === ICAL.Timezone.utcTimezone;
    if (start.isDate || isUtc || !tzid) return { start: start.toString() };

    if (!zones.has(tzid)) zones.set(tzid, ianaZone(tzid));
    const zone = zones.get(tzid);
    if (zone) return { start: start.toString(), zone };
    // Outlook names zones in its own way, and describes them in the file.
    if (start.zone.tzid === tzid) return { start: start.toJSDate().toISOString() };
    throw new ApiError("import_zone_unknown", { zone: tzid.slice(0, LONGEST_QUOTE) });
  };
}

function eventsIn(text: string): ICAL.Component[] {
  // A space before a line break belongs to the value only where the next line continues it.
  const parsed: unknown[][] = ICAL.parse(text.replace(/[ \t]{1,40}\n(?![ \t])/g, "\n"));
  const calendars = Array.isArray(parsed[0]) ? parsed : [parsed];
  return calendars.flatMap((jCal) => new ICAL.Component(jCal).getAllSubcomponents("vevent"));
}

/** Every occurrence in file order, with repeats written out and their exceptions applied. */
export function calendarEntries(text: string): CalendarEntry[] {
  const events = eventsIn(text);
  if (events.length > LIMITS.importRows) throw tooManyRows();

  const occurrence = (event: ICAL.Component, start: ICAL.Time): string =>
    `${textOf(event, "uid")} ${start.toUnixTime()}`;
  const replaced = new Set(
    events.flatMap((event) => {
      const original = event.getFirstPropertyValue("recurrence-id");
      return original instanceof ICAL.Time ? occurrence(event, original) : [];
    }),
  );

  const readStart = startReader();
  const entries: CalendarEntry[] = [];
  for (const event of events) {
    const isReplaced = (start: ICAL.Time): boolean =>
      replaced.size > 0 &&
      !event.hasProperty("recurrence-id") &&
      replaced.has(occurrence(event, start));
    const details = {
      title: textOf(event, "summary"),
      place: textOf(event, "location"),
      category: textOf(event, "categories"),
      status: textOf(event, "status"),
    };
    if (!event.hasProperty("dtstart")) entries.push({ ...details, start: "" });
    for (const start of startsOf(event)) {
      if (!isReplaced(start)) entries.push({ ...details, ...readStart(event, start) });
    }
    if (entries.length > LIMITS.importRows) throw tooManyRows();
  }
  return entries;
}
