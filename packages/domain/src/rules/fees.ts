import { fromCents, type Money, sumByCurrency, toCents } from "./money";

export const FEE_STATUSES = ["unpaid", "partial", "paid", "not_set"] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export interface FeeBalance {
  amountDue: string | null;
  amountPaid: string;
  outstanding: string;
  status: FeeStatus;
}

function statusOf(dueCents: number, paidCents: number): FeeStatus {
  if (paidCents >= dueCents) return "paid";
  return paidCents > 0 ? "partial" : "unpaid";
}

export function feeBalance(amountDue: string | null, amountPaid: string): FeeBalance {
  const due = toCents(amountDue ?? "0");
  const paid = toCents(amountPaid);
  return {
    amountDue,
    amountPaid: fromCents(paid),
    outstanding: fromCents(Math.max(0, due - paid)),
    status: amountDue === null ? "not_set" : statusOf(due, paid),
  };
}

/** A season's own debt and the arrears before it, which may be in an earlier currency. */
export function totalOwed(
  { outstanding, arrears }: { outstanding: string; arrears: readonly Money[] },
  currency: string,
): Money[] {
  return sumByCurrency([{ amount: outstanding, currency }, ...arrears]);
}
