import type { MedicalCheck } from "@fantamates/domain/contract/medical/schemas";
import { usualExpiry } from "@fantamates/domain/rules/medical";
import { DateField, DestructiveButton, FieldRow, Text } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamMutation } from "../../data/team-queries";
import { useToday } from "../../data/today";
import { newId } from "../../device/ids";
import { useApiForm } from "../../forms/api-form";
import { FormDateField, FormTextField } from "../../forms/fields";
import { FormSheet } from "../../forms/FormSheet";
import { useFormat } from "../../i18n/format";

interface CheckSheetProps {
  memberId: string;
  /** Left out for a new one. */
  check?: MedicalCheck;
  onClose: () => void;
}

export function CheckSheet({ memberId, check, onClose }: CheckSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [id] = useState(newId);
  const add = useTeamMutation("addMedicalCheck");
  const correct = useTeamMutation("correctMedicalCheck");
  const remove = useTeamAction("deleteMedicalCheck");

  const form = useApiForm("correctMedicalCheck", {
    defaultValues: {
      checkDate: check?.checkDate ?? today,
      expiresOn: check?.expiresOn ?? usualExpiry(today),
      note: check?.note ?? "",
    },
    toBody: (values) => values,
    async onSubmit(body) {
      if (check) await correct.mutateAsync({ memberId, checkId: check.id, body });
      else await add.mutateAsync({ memberId, body: { id, ...body } });
    },
    onDone: onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: "checkDate" });
  const expiryIsSuggested = !check && !form.formState.dirtyFields.expiresOn;

  function changeCheckDate(date: string): void {
    field.onChange(date);
    if (date && expiryIsSuggested)
      form.resetField("expiresOn", { defaultValue: usualExpiry(date) });
  }

  return (
    <FormSheet title={t(check ? "medical.correct" : "medical.add")} form={form} onClose={onClose}>
      <FieldRow>
        <DateField
          label={t("medical.checkDate")}
          value={field.value}
          error={fieldState.error?.message}
          onChange={changeCheckDate}
        />
        <FormDateField control={form.control} name="expiresOn" label={t("medical.expiresOn")} />
      </FieldRow>
      {expiryIsSuggested && <Text variant="caption">{t("medical.suggestedExpiry")}</Text>}
      <FormTextField
        control={form.control}
        name="note"
        label={t("medical.note")}
        onSubmitEditing={form.submit}
      />
      {check && (
        <DestructiveButton
          label={t("medical.delete")}
          question={{
            title: t("medical.confirmDelete"),
            message: t("medical.deleteEffect", { date: format.calendarDate(check.checkDate) }),
          }}
          busy={remove.isPending}
          onConfirm={() => remove.run({ memberId, checkId: check.id })}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
