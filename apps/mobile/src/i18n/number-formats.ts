import type { TFunction } from "i18next";

export interface NumberFormats {
  /** 6, or 6.5 */
  number: (value: number) => string;
  /** 52.0, or a dash for none. */
  points: (value: number | null) => string;
  /** 6.55, or a dash for none. */
  average: (value: number | null) => string;
  /** +3, or −0.5 */
  signed: (value: number) => string;
  /** €50.00, in the team's currency unless another is named. */
  money: (amount: string, currency?: string) => string;
  /** 1st */
  ordinal: (place: number) => string;
}

const NONE = "–";

export function numberFormats(t: TFunction, language: string, teamCurrency: string): NumberFormats {
  // Building a formatter costs far more than using one, and lists format by the hundred.
  const built = new Map<string, Intl.NumberFormat>();
  function format(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const formatter = built.get(key) ?? new Intl.NumberFormat(language, options);
    built.set(key, formatter);
    // Adding zero turns −0 into 0.
    return formatter.format(value + 0).replace("-", "−");
  }

  const fixed = (digits: number) => (value: number | null) =>
    value === null
      ? NONE
      : format(value, { minimumFractionDigits: digits, maximumFractionDigits: digits });
  const number = (value: number): string => format(value, { maximumFractionDigits: 2 });

  return {
    number,
    points: fixed(1),
    average: fixed(2),
    signed: (value) => (value > 0 ? `+${number(value)}` : number(value)),
    money: (amount, currency = teamCurrency) =>
      format(Number(amount), { style: "currency", currency }),
    ordinal: (count) => t("common.place", { count, ordinal: true }),
  };
}
