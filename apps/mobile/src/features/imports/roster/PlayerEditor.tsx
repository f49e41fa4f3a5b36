import type { PlayerDraft } from "@fantamates/domain/rules/imports/roster";
import { DEFAULT_COST } from "@fantamates/domain/rules/roles";
import { RowGroup } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiForm } from "../../../forms/api-form";
import { FormSegmentedField, FormSwitchRow, FormTextField } from "../../../forms/fields";
import { FormSheet } from "../../../forms/FormSheet";
import { typedNumber } from "../../../forms/typed-number";
import { useRoleOptions } from "../../roster/role-options";
import type { LineEditorProps } from "../ImportReview";

type Typed = Omit<PlayerDraft, "cost"> & { cost: string };

function playerOf({ name, cost, ...chosen }: Typed): PlayerDraft {
  return { ...chosen, name: name.trim(), cost: cost.trim() === "" ? null : typedNumber(cost) };
}

export function PlayerEditor({
  title,
  values,
  onDone,
  onClose,
}: LineEditorProps<PlayerDraft>): ReactNode {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const form = useApiForm("importRoster", {
    defaultValues: { ...values, cost: String(values.cost ?? "") },
    toBody: (typed) => ({ rows: [playerOf(typed)] }),
    onSubmit: async (_body, typed) => playerOf(typed),
    onDone,
    fieldFor: { "rows.0.name": "name", "rows.0.cost": "cost" },
    askBeforeLeaving: false,
  });
  const { control } = form;

  return (
    <FormSheet title={title} form={form} submitLabel={t("common.done")} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t("imports.fields.name")}
        autoCapitalize="words"
      />
      <FormSegmentedField
        control={control}
        name="role"
        label={t("imports.fields.role")}
        options={roleOptions}
      />
      <FormTextField
        control={control}
        name="cost"
        label={t("imports.fields.cost")}
        hint={t("imports.roster.costHint", { cost: DEFAULT_COST })}
        inputMode="numeric"
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isStaff"
          title={t("imports.fields.staff")}
          subtitle={t("imports.roster.staffHint")}
        />
      </RowGroup>
    </FormSheet>
  );
}
