import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Query } from "@fantamates/domain/contract/calls";
import type { FixtureField, RosterField } from "@fantamates/domain/rules/imports/fields";
import { findFixtureTable } from "@fantamates/domain/rules/imports/fixture-table";
import {
  type FixtureOptions,
  type FixtureReading,
  readFixtures,
} from "@fantamates/domain/rules/imports/fixtures";
import { entriesIn } from "@fantamates/domain/rules/imports/name-list";
import type { Reading } from "@fantamates/domain/rules/imports/problems";
import {
  type PlayerDraft,
  type PlayerRow,
  readRosterList,
  readRosterTable,
} from "@fantamates/domain/rules/imports/roster";
import { findRosterTable, isNameList } from "@fantamates/domain/rules/imports/roster-table";
import {
  type Column,
  columnsOf,
  type Sheet,
  type Table,
} from "@fantamates/domain/rules/imports/table";
import { LIMITS } from "@fantamates/domain/rules/limits";

import { readFile } from "./files/read-file";
import { tooManyRows } from "./files/sheet-rows";

interface Layout<Field> {
  sheet: string;
  sheets: string[];
  columns: Column<Field>[];
}

function chosenSheets(sheets: Sheet[], name: string | undefined): Sheet[] {
  return name === undefined ? sheets : sheets.filter((sheet) => sheet.name === name);
}

function corrected<Field>(table: Table<Field>, fields = table.fields): Table<Field> {
  if (table.rows.length > LIMITS.importRows) throw tooManyRows();
  return { ...table, fields };
}

function layoutOf<Field>(sheets: Sheet[], table: Table<Field>, hasColumns: boolean): Layout<Field> {
  return {
    sheet: table.sheet,
    sheets: sheets.filter(({ rows }) => rows.length > 0).map(({ name }) => name),
    columns: hasColumns ? columnsOf(table) : [],
  };
}

export async function readRosterFile(
  bytes: Uint8Array,
  { filename, sheet, columns }: Query<"previewRoster">,
): Promise<Reading<PlayerRow, PlayerDraft> & Layout<RosterField>> {
  const { format, sheets } = await readFile(bytes, filename);
  if (format === "calendar") throw new ApiError("import_format_unknown", { format: "ICS" });
  const table = corrected(findRosterTable(chosenSheets(sheets, sheet)), columns);
  const isList = !columns && isNameList(table);
  if (isList && entriesIn(table.rows) > LIMITS.importRows) throw tooManyRows();
  const reading = isList ? readRosterList(table) : readRosterTable(table);
  return { ...reading, ...layoutOf(sheets, table, !isList) };
}

export async function readFixturesFile(
  bytes: Uint8Array,
  { filename, sheet, columns, ...options }: Query<"previewFixtures"> & FixtureOptions,
): Promise<FixtureReading & Layout<FixtureField>> {
  const { format, sheets } = await readFile(bytes, filename);
  const table = corrected(findFixtureTable(chosenSheets(sheets, sheet), options.teamName), columns);
  return { ...readFixtures(table, options), ...layoutOf(sheets, table, format !== "calendar") };
}
