import { Button, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction } from "../../../data/account-queries";
import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { AccountField } from "../AccountField";
import { SubmitButton } from "../entrance/SubmitButton";
import type { MagicSignIn } from "./magic-sign-in";

interface CodeFormProps {
  email: string;
  onVerified: (signedIn: MagicSignIn) => Promise<void>;
}

export function CodeForm({ email, onVerified }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const request = useApiAction("requestMagicLink");
  const form = useApiForm("verifyMagicLink", {
    defaultValues: { code: "" },
    toBody: ({ code }) => ({ email, code }),
    onSubmit: (body) => api.verifyMagicLink({ body }),
    onDone: onVerified,
    fieldFor: { sign_in_code_wrong: "code" },
    askBeforeLeaving: false,
  });

  async function sendAnother(): Promise<void> {
    if (await request.run({ body: { email } })) toast(t("accounts.sentAgain"));
  }

  return (
    <>
      <AccountField form={form} name="code" kind="code" />
      <SubmitButton form={form} label={t("common.continue")} />
      <Button
        variant="secondary"
        label={t("accounts.link.sendAnother")}
        onPress={sendAnother}
        busy={request.isPending}
      />
    </>
  );
}
