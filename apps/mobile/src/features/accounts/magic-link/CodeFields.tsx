import { Button, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Action } from "../../../data/actions";
import type { ApiForm } from "../../../forms/api-form";
import { SubmitButton } from "../../../forms/SubmitButton";
import { AccountField } from "../AccountField";

interface CodeFieldsProps {
  form: ApiForm<{ code: string }>;
  submitLabel: string;
  resend: Action<void>;
}

/** Takes a mailed code, and offers to send another. */
export function CodeFields({ form, submitLabel, resend }: CodeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();

  async function sendAnother(): Promise<void> {
    if (await resend.run()) toast(t("accounts.sentAgain"));
  }

  return (
    <>
      <AccountField form={form} name="code" kind="code" />
      <SubmitButton form={form} label={submitLabel} />
      <Button
        variant="secondary"
        label={t("accounts.link.sendAnother")}
        onPress={sendAnother}
        busy={resend.isPending}
      />
    </>
  );
}
