import { ApiError } from "@fantamates/domain/contract/api-error";
import { ROWS_ABOVE_TABLE, type SheetRow } from "@fantamates/domain/rules/imports/table";
import { tidy } from "@fantamates/domain/rules/imports/text";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { unguardText } from "@fantamates/domain/rules/spreadsheet-text";

const MOST_COLUMNS = 256;
/** Nothing, a chat's code fence, a ruled line, or a unit such as "(credits)" under a header. */
const NO_DATA = /^(?:```\w*|:?[-=_]{3,}:?|[€$£%]|[([][^()[\]]{1,12}[)\]])?$/;

export function tooManyRows(): ApiError {
  return new ApiError("import_too_many_rows", { rows: LIMITS.importRows });
}

/** Keeps a row unless it is empty, and stops the reading as soon as a limit is passed. */
export function collectRow(rows: SheetRow[], row: number, written: string[]): void {
  const filled = written.findLastIndex((cell) => cell.trim() !== "") + 1;
  if (filled > MOST_COLUMNS) {
    throw new ApiError("import_too_many_columns", { columns: MOST_COLUMNS });
  }
  const cells = written.slice(0, filled).map((cell) => unguardText(tidy(cell)));
  if (cells.every((cell) => NO_DATA.test(cell))) return;

  rows.push({ row, cells, width: written.length });
  if (rows.length > LIMITS.importRows + ROWS_ABOVE_TABLE) throw tooManyRows();
}
