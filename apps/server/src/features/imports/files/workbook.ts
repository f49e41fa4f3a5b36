import { ApiError } from "@fantamates/domain/contract/api-error";
import { MINUTE_MS } from "@fantamates/domain/rules/calendar-dates";
import type { Sheet, SheetRow } from "@fantamates/domain/rules/imports/table";
import { zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import { collectRow } from "./sheet-rows";
import { refuseSprawlingSheets, unpackWithinLimit } from "./workbook-limits";

/** A time with no date falls on a spreadsheet's day zero, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** A date cell is a wall-clock reading, which the reader hands over as if it were UTC. */
function textOf(cell: string | number | boolean | Date | null): string {
  if (!(cell instanceof Date)) return String(cell ?? "");
  const rounded = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  if (Number.isNaN(rounded.getTime())) return "";
  const [date = "", time = ""] = rounded.toISOString().slice(0, 16).split("T");
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === "00:00" ? date : `${date} ${time}`;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpackWithinLimit(bytes);
    refuseSprawlingSheets(parts.values());
    // Packed again without compression, so that the reader sees just what was measured.
    const workbook = await readXlsxFile(zipSync(Object.fromEntries(parts), { level: 0 }));
    return workbook.map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => collectRow(rows, index + 1, cells.map(textOf)));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("import_workbook_unreadable");
  }
}
