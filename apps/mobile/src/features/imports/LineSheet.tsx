import { Button, Sheet } from "@fantamates/ui";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "../../forms/api-form";
import { FormProblem } from "../../forms/fields";

interface LineSheetProps<Values extends FieldValues> {
  title: string;
  form: ApiForm<Values>;
  onClose: () => void;
  children: ReactNode;
}

/** Frames the fields that correct one line of a file. Nothing is sent until the import. */
export function LineSheet<Values extends FieldValues>(props: LineSheetProps<Values>): ReactNode {
  const { title, form, onClose, children } = props;
  const { t } = useTranslation();
  const done = <Button label={t("common.done")} onPress={form.submit} />;
  return (
    <Sheet open title={title} onClose={onClose} footer={done}>
      <FormProblem form={form} />
      {children}
    </Sheet>
  );
}
