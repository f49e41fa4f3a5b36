import type { FeeStanding, MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { type Money, toCents } from "@fantamates/domain/rules/money";
import type { TFunction } from "i18next";

import type { Format } from "../../i18n/format";

export function sumsText(sums: readonly Money[], format: Format): string {
  return format.list(sums.map(({ amount, currency }) => format.money(amount, currency)));
}

/** For a field: with the language's decimal mark, and no grouping that could be misread. */
export function editableAmount(amount: string, format: Format): string {
  return amount.replace(".", format.number(0.5).charAt(1));
}

export function progressText(
  { amountDue, amountPaid, currency }: FeeStanding & { currency: string },
  t: TFunction,
  format: Format,
): string {
  const paid = format.money(amountPaid, currency);
  if (amountDue !== null)
    return t("fees.paidOfDue", { paid, due: format.money(amountDue, currency) });
  return toCents(amountPaid) > 0 ? t("fees.paidOnly", { paid }) : t("fees.nothingDue");
}

export function reminderText(fee: MemberFee, team: string, t: TFunction, format: Format): string {
  const debts = [
    ...fee.arrears,
    { season: fee.season, amount: fee.outstanding, currency: fee.currency },
  ];
  const lines = debts
    .filter(({ amount }) => toCents(amount) > 0)
    .map(({ season, amount, currency }) =>
      t("fees.reminder.line", { season: season.label, amount: format.money(amount, currency) }),
    );
  const greeting = t("fees.reminder.greeting", { name: fee.member.name, team });
  return [greeting, ...lines, t("fees.reminder.thanks")].join("\n");
}
