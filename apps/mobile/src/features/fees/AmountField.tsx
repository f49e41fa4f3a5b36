import type { ReactNode } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "../../forms/api-form";
import { FormTextField } from "../../forms/fields";

interface AmountFieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: Path<Values>;
  label: string;
  currency: string;
}

export function AmountField<Values extends FieldValues>({
  form,
  currency,
  ...field
}: AmountFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...field}
      control={form.control}
      hint={t("fees.amountIn", { currency })}
      inputMode="decimal"
      selectTextOnFocus
      onSubmitEditing={form.submit}
    />
  );
}
