import { fromCents, type Money, toCents } from "./money";

export const FEE_STATUSES = ["unpaid", "partial", "paid", "not_set"] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

interface FeeBalance {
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

/** For this season, or for an earlier one. */
export function owesAnything(fee: { outstanding: string; arrears: readonly Money[] }): boolean {
  return toCents(fee.outstanding) > 0 || fee.arrears.length > 0;
}
