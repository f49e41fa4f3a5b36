import { LIMITS } from "./limits";
import { fromCents, toCents } from "./money";

type AmountProblem = "invalid" | "negative" | "ambiguous" | "too_large";
type Reading = { amount: string } | { problem: AmountProblem };

const CURRENCY = String.raw`(?:[€$£¥₹]|[Ee]ur(?:os?)?|EUROS?|[A-Z]{3})`;
const CURRENCY_AT_AN_END = new RegExp(String.raw`^${CURRENCY}\s*|\s*${CURRENCY}$`);
const MINUS = /^\D*[-−–].*\d/;
const DASH_FOR_CENTS = /(\d[.,])[-–—]+$/;
const LONGEST = 30;

const PLAIN = /^(?=[.,]?\d)(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
/** A thousand and more in one country, little over one in another. */
const AMBIGUOUS = /^[1-9]\d?[.,]\d{3}$/;

function centsIn(figure: string): number | undefined {
  const plain = PLAIN.exec(figure);
  if (plain) return toCents(`0${plain[1]}.${plain[2] ?? ""}`);
  const [, whole, , cents = ""] = GROUPED.exec(figure) ?? [];
  return whole === undefined ? undefined : toCents(`${whole.replace(/\D/g, "")}.${cents}`);
}

/** Reads an amount as people type or paste it: `86,40`, `€ 86.4`, `1.200,00`, `86,-`. */
export function readAmount(typed: string): Reading {
  const text = typed.trim();
  if (text.length > LONGEST) return { problem: /^\d+$/.test(text) ? "too_large" : "invalid" };
  if (MINUS.test(text)) return { problem: "negative" };

  const figure = text.replace(CURRENCY_AT_AN_END, "").replace(DASH_FOR_CENTS, "$1");
  if (AMBIGUOUS.test(figure)) return { problem: "ambiguous" };
  const cents = centsIn(figure);
  if (cents === undefined) return { problem: "invalid" };
  return cents > LIMITS.amountCents ? { problem: "too_large" } : { amount: fromCents(cents) };
}
