const FORMULA = /^['=+\-@]/;
const CONVERTED = /^(?:[\d\s.,:/%€$£()-]+|\d+e[+-]?\d+|true|false|vero|falso|verdadero)$/i;

const needsGuard = (text: string): boolean => FORMULA.test(text) || CONVERTED.test(text);

/** An apostrophe stops a spreadsheet from running text as a formula or turning it into a date. */
export function guardText(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

export function unguardText(text: string): string {
  return text.startsWith("'") && needsGuard(text.slice(1)) ? text.slice(1) : text;
}

/** Without the mark, Excel reads a CSV in a local code page and garbles its accents. */
export function withByteOrderMark(csv: string): string {
  return csv.replace(/^\uFEFF?/, "\uFEFF");
}
