import { ApiError } from "@fantamates/domain/contract/api-error";
import type { FixtureField } from "@fantamates/domain/rules/imports/fields";
import type { SheetRow } from "@fantamates/domain/rules/imports/table";
import { toInstant } from "@fantamates/domain/rules/zoned-time";

import { calendarEntries, type CalendarEntry } from "./calendar-entries";
import { collectRow } from "./sheet-rows";

const HEADER: FixtureField[] = ["date", "title", "place", "type", "status"];

function entriesIn(text: string): CalendarEntry[] {
  try {
    return calendarEntries(text);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("import_calendar_unreadable");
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
  entriesIn(text).forEach((entry, index) => {
    const { title, place, category, status } = entry;
    collectRow(rows, index + 1, [startText(entry), title, place, category, status]);
  });
  return rows;
}
