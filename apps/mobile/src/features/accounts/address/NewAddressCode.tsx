import type { BodyInput } from "@fantamates/domain/contract/calls";
import { MAGIC_LINK } from "@fantamates/domain/rules/magic-link";
import { Text, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction, useApiMutation } from "../../../data/account-queries";
import { useApiForm } from "../../../forms/api-form";
import { useCloseScreen } from "../../../shell/navigation";
import { CodeFields } from "../magic-link/CodeFields";

export type ChangeRequest = BodyInput<"requestEmailChange">;

export function NewAddressCode({ asked }: { asked: ChangeRequest }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/account");
  const toast = useToast();
  const email = asked.email.trim();
  const request = useApiAction("requestEmailChange");
  const change = useApiMutation("confirmEmailChange");
  const form = useApiForm("confirmEmailChange", {
    defaultValues: { code: "" },
    toBody: ({ code }) => ({ email, code }),
    onSubmit: (body) => change.mutateAsync({ body }),
    onDone() {
      toast(t("accounts.address.change.done"));
      closeScreen();
    },
    fieldFor: { address_code_wrong: "code" },
    askBeforeLeaving: false,
  });

  return (
    <>
      <Text>{t("accounts.password.codeSent", { email, minutes: MAGIC_LINK.minutes })}</Text>
      <Text variant="caption">{t("accounts.address.change.consequence")}</Text>
      <CodeFields
        form={form}
        submitLabel={t("accounts.address.change.confirm")}
        resend={{ ...request, run: () => request.run({ body: asked }) }}
      />
    </>
  );
}
