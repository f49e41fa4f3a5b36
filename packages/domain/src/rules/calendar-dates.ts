// Dates here are `YYYY-MM-DD` with no zone. Counting them in UTC keeps the host's clock changes out.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function plusDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
