import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction } from "../../../data/account-queries";
import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { CodeFields } from "./CodeFields";
import type { MagicSignIn } from "./magic-sign-in";

interface CodeFormProps {
  email: string;
  onVerified: (signedIn: MagicSignIn) => Promise<void>;
}

export function CodeForm({ email, onVerified }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const request = useApiAction("requestMagicLink");
  const form = useApiForm("verifyMagicLink", {
    defaultValues: { code: "" },
    toBody: ({ code }) => ({ email, code }),
    onSubmit: (body) => api.verifyMagicLink({ body }),
    onDone: onVerified,
    fieldFor: { sign_in_code_wrong: "code" },
    askBeforeLeaving: false,
  });

  const resend = { ...request, run: () => request.run({ body: { email } }) };
  return <CodeFields form={form} submitLabel={t("common.continue")} resend={resend} />;
}
