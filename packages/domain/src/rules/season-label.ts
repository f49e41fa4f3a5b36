const JULY = 6;
const YEARS = /\b(\d{4})(?:(\s*[/–-]\s*)(\d{4}|\d{2}))?\b/;

/** The football season that a day falls in, such as 2026/27. */
export function seasonLabelOn(day: Date): string {
  const firstYear = day.getFullYear() - (day.getMonth() < JULY ? 1 : 0);
  return `${firstYear}/${String(firstYear + 1).slice(-2)}`;
}

const yearAfter = (year: string): string =>
  String(Number(year) + 1)
    .padStart(year.length, "0")
    .slice(-year.length);

/** The label a year on, spelt the same way. Empty if it names no year. */
export function nextSeasonLabel(label: string): string {
  if (!YEARS.test(label)) return "";
  return label.replace(YEARS, (_, first: string, divider?: string, second?: string) =>
    second ? `${yearAfter(first)}${divider}${yearAfter(second)}` : yearAfter(first),
  );
}
