import { MainAction } from "@fantamates/ui";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import type { ApiForm } from "./api-form";
import { FormProblem } from "./fields";

interface SubmitButtonProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
  blockedBy?: string | null;
}

/** A form's button, under whatever went wrong with the last try. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...action
}: SubmitButtonProps<Values>): ReactNode {
  return (
    <>
      <FormProblem form={form} />
      <MainAction {...action} onPress={form.submit} busy={form.formState.isSubmitting} />
    </>
  );
}
