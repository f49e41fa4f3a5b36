import type { TeamFees } from "@fantamates/domain/contract/fees/schemas";
import { Banner, RowGroup, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamMutation } from "../../data/team-queries";
import { useApiForm } from "../../forms/api-form";
import { FormSwitchRow } from "../../forms/fields";
import { FormSheet } from "../../forms/FormSheet";
import { AmountField } from "./AmountField";

export function TeamFeeSheet({
  fees,
  onClose,
}: {
  fees: TeamFees;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const payers = fees.members.filter(
    ({ active, isStaff, exempt }) => active && !isStaff && !exempt,
  );
  const anySet = payers.some(({ amountDue }) => amountDue !== null);
  const allSet = payers.every(({ amountDue }) => amountDue !== null);
  const save = useTeamMutation("setTeamFee");
  const form = useApiForm("setTeamFee", {
    defaultValues: { amountDue: "", keepExisting: !allSet },
    toBody: (values) => values,
    onSubmit: (body) => save.mutateAsync({ body }),
    onDone: onClose,
  });

  return (
    <FormSheet title={t("fees.team.action")} form={form} onClose={onClose}>
      <Text color="$muted">{t("fees.team.explanation")}</Text>
      <AmountField
        form={form}
        name="amountDue"
        label={t("fees.amountDue")}
        currency={fees.currency}
      />
      {anySet && allSet && <Banner tone="warning" message={t("fees.team.allSet")} />}
      {anySet && !allSet && (
        <RowGroup>
          <FormSwitchRow
            control={form.control}
            name="keepExisting"
            title={t("fees.team.keepExisting")}
            subtitle={t("fees.team.keepExistingHint")}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
