import type { Language } from "@fantamates/domain/rules/languages";
import { guardText, withByteOrderMark } from "@fantamates/domain/rules/spreadsheet-text";
import Papa from "papaparse";

import { translators } from "../../translate";

/** A plain string is text, and stays text. A date, a time or an amount of money is `typed`. */
export type Cell = string | number | boolean | null | { typed: string | null };

export interface Spreadsheet {
  header: string[];
  rows: Cell[][];
}

/** Excel splits a CSV at its locale's list separator, and reads decimals in the locale's way. */
const STYLES: Record<Language, { delimiter: string; decimal: string }> = {
  en: { delimiter: ",", decimal: "." },
  it: { delimiter: ";", decimal: "," },
  es: { delimiter: ";", decimal: "," },
};

export function writeCsv({ header, rows }: Spreadsheet, language: Language): string {
  const { t } = translators[language];
  const { delimiter, decimal } = STYLES[language];
  const [yes, no] = [t("exports.yes"), t("exports.no")];

  function textOf(cell: Cell): string {
    if (typeof cell === "string") return guardText(cell);
    if (typeof cell === "boolean") return cell ? yes : no;
    return String(typeof cell === "number" ? cell : (cell?.typed ?? "")).replace(".", decimal);
  }

  const csv = Papa.unparse([header, ...rows.map((cells) => cells.map(textOf))], {
    delimiter,
    // Opened under the other separator, text must not fall apart into a formula.
    quotes: (text: string) => /[,;\t]\D/.test(text),
  });
  return withByteOrderMark(`${csv}\r\n`);
}
