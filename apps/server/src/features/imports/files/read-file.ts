import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Sheet } from "@fantamates/domain/rules/imports/table";

import { readCalendar } from "./calendar";
import { readDelimited } from "./delimited";
import { readWorkbook } from "./workbook";

interface ImportedFile {
  format: "workbook" | "calendar" | "text";
  sheets: Sheet[];
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OTHER_FORMATS = /\.(xls|ods|numbers|pdf|docx?|rtf|html?|json|png|jpe?g|heic)$/i;
const CALENDAR = /^BEGIN:VCALENDAR(?:[\s\S]*^END:VCALENDAR|[\s\S]*)/im;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError("import_not_utf8");
  }
}

export async function readFile(bytes: Uint8Array, filename = ""): Promise<ImportedFile> {
  const extension = OTHER_FORMATS.exec(filename)?.[1];
  if (extension) throw new ApiError("import_format_unknown", { format: extension.toUpperCase() });

  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte) || /\.xlsx$/i.test(filename)) {
    return { format: "workbook", sheets: await readWorkbook(bytes) };
  }
  const text = textOf(bytes).replace(/\r\n?/g, "\n");
  const calendar = CALENDAR.exec(text)?.[0];
  if (calendar) return { format: "calendar", sheets: [{ name: "", rows: readCalendar(calendar) }] };
  if (/\.ics$/i.test(filename)) throw new ApiError("import_calendar_unreadable");
  return { format: "text", sheets: [{ name: "", rows: readDelimited(text) }] };
}
