import type { MemberFee, Payment } from "@fantamates/domain/contract/fees/schemas";
import { toCents } from "@fantamates/domain/rules/money";
import { DestructiveButton, FieldRow } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamMutation } from "../../data/team-queries";
import { useToday } from "../../data/today";
import { newId } from "../../device/ids";
import { useApiForm } from "../../forms/api-form";
import { FormDateField, FormTextField } from "../../forms/fields";
import { FormSheet } from "../../forms/FormSheet";
import { useFormat } from "../../i18n/format";
import { AmountField } from "./AmountField";
import { editableAmount } from "./fee-text";

interface PaymentSheetProps {
  fee: MemberFee;
  /** Left out for a new one. */
  payment?: Payment;
  onClose: () => void;
}

export function PaymentSheet({ fee, payment, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const memberId = fee.member.id;
  // One id for every try, so that a payment whose reply was lost is not recorded twice.
  const [id] = useState(newId);
  const add = useTeamMutation("addPayment");
  const correct = useTeamMutation("correctPayment");
  const remove = useTeamAction("deletePayment");
  const likelyAmount = toCents(fee.outstanding) > 0 ? fee.outstanding : "";

  const form = useApiForm("correctPayment", {
    defaultValues: {
      amount: editableAmount(payment?.amount ?? likelyAmount, format),
      paidOn: payment?.paidOn ?? today,
      note: payment?.note ?? "",
    },
    toBody: (values) => values,
    async onSubmit(body) {
      if (payment) await correct.mutateAsync({ memberId, paymentId: payment.id, body });
      else
        await add.mutateAsync({
          memberId,
          query: { seasonId: fee.season.id },
          body: { id, ...body },
        });
    },
    onDone: onClose,
  });

  return (
    <FormSheet
      title={t(payment ? "fees.payments.correct" : "fees.payments.add")}
      form={form}
      onClose={onClose}
    >
      <FieldRow>
        <AmountField
          form={form}
          name="amount"
          label={t("fees.payments.amount")}
          currency={fee.currency}
        />
        <FormDateField control={form.control} name="paidOn" label={t("fees.payments.paidOn")} />
      </FieldRow>
      <FormTextField
        control={form.control}
        name="note"
        label={t("fees.payments.note")}
        onSubmitEditing={form.submit}
      />
      {payment && (
        <DestructiveButton
          label={t("fees.payments.delete")}
          question={{
            title: t("fees.payments.confirmDelete"),
            message: t("fees.payments.deleteEffect", {
              amount: format.money(payment.amount, fee.currency),
              date: format.calendarDate(payment.paidOn),
            }),
          }}
          busy={remove.isPending}
          onConfirm={() => remove.run({ memberId, paymentId: payment.id })}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
