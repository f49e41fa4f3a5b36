import { Button } from "@fantamates/ui";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import type { ApiForm } from "../../../forms/api-form";
import { FormProblem } from "../../../forms/fields";

interface SubmitButtonProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
}

/** A form's button, under whatever went wrong with the last try. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
}: SubmitButtonProps<Values>): ReactNode {
  return (
    <>
      <FormProblem form={form} />
      <Button label={label} onPress={form.submit} busy={form.formState.isSubmitting} />
    </>
  );
}
