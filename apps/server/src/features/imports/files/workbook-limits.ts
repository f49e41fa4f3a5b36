import { ApiError } from "@fantamates/domain/contract/api-error";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { Unzip, UnzipInflate } from "fflate";

const UNPACKED_MEGABYTES = 20;
const MOST_CELLS = 3_000_000;
/** Deflate expands about a thousandfold at most, so one step overshoots by a few megabytes. */
const STEP_BYTES = 4096;

const ROW_OR_CELL = /<(?:[^\s<>:]{1,40}:)?(row|c)\s([^<>]*)>/g;
const ADDRESS = /(?:^|\s)r\s*=\s*["']([^"']*)/;

/** A workbook's XML parts. It counts the bytes that come out, since a stated size can be false. */
export function unpackWithinLimit(bytes: Uint8Array): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > UNPACKED_MEGABYTES * 1024 ** 2) {
        throw new ApiError("import_unpacks_too_large", {
          megabytes: UNPACKED_MEGABYTES,
          rows: LIMITS.importRows,
        });
      }
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
  }
  return parts;
}

function cellsSpanned(xml: string): number {
  const extent = { rows: 0, filledRows: 0, filledColumns: 0 };
  for (const [, tag, attributes = ""] of xml.matchAll(ROW_OR_CELL)) {
    const address = ADDRESS.exec(attributes)?.[1] ?? String(extent.rows + 1);
    const [, letters = "", digits = "Infinity"] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    extent.rows = Math.max(extent.rows, Number(digits));
    if (tag === "row" || attributes.endsWith("/")) continue;

    const column = letters
      .split("")
      .reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    extent.filledRows = extent.rows;
    extent.filledColumns = Math.max(extent.filledColumns, column, 1);
  }
  return extent.rows + extent.filledRows * extent.filledColumns;
}

/** The reader fills in every cell up to the last, so one value far down and right costs gigabytes. */
export function refuseSprawlingSheets(parts: Iterable<Buffer>): void {
  const sheets = [...parts].filter((part) => part.includes("sheetData"));
  const cells = sheets.reduce((sum, sheet) => sum + cellsSpanned(sheet.toString()), 0);
  if (cells > MOST_CELLS) {
    throw new ApiError("import_too_many_cells", { cells: MOST_CELLS, rows: LIMITS.importRows });
  }
}
