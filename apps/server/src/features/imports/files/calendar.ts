import { runInNewContext } from "node:vm";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { FixtureField } from "@fantamates/domain/rules/imports/fields";
import type { SheetRow } from "@fantamates/domain/rules/imports/table";
import { toInstant } from "@fantamates/domain/rules/zoned-time";

import { calendarEntries, type CalendarEntry, eventsIn } from "./calendar-entries";
import { unworkableRepeats } from "./calendar-repeats";
import { collectRow } from "./sheet-rows";

const HEADER: FixtureField[] = ["date", "title", "place", "type", "status"];
const READING_MS = 2000;

/** A last resort, for slow repeats in great numbers or inside a time zone's description. */
function entriesInTime(text: string): CalendarEntry[] {
  try {
    const events = eventsIn(text);
    return runInNewContext(
      "read()",
      { read: () => calendarEntries(events) },
      { timeout: READING_MS },
    );
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const timedOut = Object(error).code === "ERR_SCRIPT_EXECUTION_TIMEOUT";
    throw timedOut ? unworkableRepeats() : new ApiError("import_calendar_unreadable");
  }
}

function startText({ start, zone }: CalendarEntry): string {
  if (!zone) return start;
  return (
    toInstant({ date: start.slice(0, 10), time: start.slice(11, 16) }, zone)?.toISOString() ?? start
  );
}

/** A calendar as a table, so that one set of rules reads both. Its entries are numbered from 1. */
export function readCalendar(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  collectRow(rows, 0, HEADER);
  entriesInTime(text).forEach((entry, index) => {
    const { title, place, category, status } = entry;
    collectRow(rows, index + 1, [startText(entry), title, place, category, status]);
  });
  return rows;
}
