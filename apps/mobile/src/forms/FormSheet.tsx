import { Sheet } from "@fantamates/ui";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "./api-form";
import { useAskToDiscard } from "./leave-guard";
import { SubmitButton } from "./SubmitButton";

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: ApiForm<Values>;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form over its screen. A stray tap beside it does not lose what was typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const askToDiscard = useAskToDiscard(isSubmitting);

  async function close(): Promise<void> {
    if (!(isDirty || isSubmitting) || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      open
      title={title}
      onClose={() => void close()}
      footer={<SubmitButton form={form} label={submitLabel ?? t("common.save")} />}
    >
      {children}
    </Sheet>
  );
}
