import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { DestructiveButton } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamMutation } from "../../data/team-queries";
import { useApiForm } from "../../forms/api-form";
import { FormSheet } from "../../forms/FormSheet";
import { useFormat } from "../../i18n/format";
import { AmountField } from "./AmountField";
import { editableAmount } from "./fee-text";

export function AmountDueSheet({
  fee,
  onClose,
}: {
  fee: MemberFee;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const target = { memberId: fee.member.id, query: { seasonId: fee.season.id } };
  const save = useTeamMutation("setFee");
  const clear = useTeamAction("setFee");
  const form = useApiForm("setFee", {
    defaultValues: { amountDue: editableAmount(fee.amountDue ?? "", useFormat()) },
    toBody: (values) => values,
    onSubmit: (body) => save.mutateAsync({ ...target, body }),
    onDone: onClose,
  });

  return (
    <FormSheet title={t("fees.setAmount")} form={form} onClose={onClose}>
      <AmountField
        form={form}
        name="amountDue"
        label={t("fees.amountDue")}
        currency={fee.currency}
      />
      {fee.amountDue !== null && (
        <DestructiveButton
          label={t("fees.clearAmount")}
          question={{ title: t("fees.confirmClear"), message: t("fees.clearEffect") }}
          busy={clear.isPending}
          onConfirm={() => clear.run({ ...target, body: { amountDue: null } })}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
