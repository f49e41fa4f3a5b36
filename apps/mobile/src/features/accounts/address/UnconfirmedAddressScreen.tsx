import { Banner, Button, MainAction, Section, useToast } from "@fantamates/ui";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction, useApiMutation } from "../../../data/account-queries";
import { useMe } from "../../../data/me";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem } from "../../../forms/fields";
import { StackScreen } from "../../../shell/StackScreen";
import { AccountField } from "../AccountField";

export function UnconfirmedAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { email } = useMe().user;
  const resend = useApiAction("resendConfirmation");
  const correct = useApiMutation("correctEmail");
  const form = useApiForm("correctEmail", {
    values: { email },
    toBody: (values) => values,
    onSubmit: (body) => correct.mutateAsync({ body }),
    onDone: () => toast(t("accounts.address.corrected")),
    fieldFor: { email_taken: "email" },
  });

  async function sendAgain(): Promise<void> {
    if (await resend.run()) toast(t("accounts.sentAgain"));
  }

  return (
    <StackScreen
      title={t("accounts.address.title")}
      backTo="/account"
      footer={
        form.formState.isDirty && (
          <MainAction
            label={t("accounts.address.correct")}
            onPress={form.submit}
            busy={form.formState.isSubmitting}
          />
        )
      }
    >
      <Banner
        tone="warning"
        title={t("accounts.address.unconfirmed")}
        message={t("accounts.address.waiting", { email })}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t("accounts.address.resend")}
        onPress={sendAgain}
        busy={resend.isPending}
      />
      <Section title={t("accounts.address.wrong")}>
        <AccountField
          form={form}
          name="email"
          kind="email"
          hint={t("accounts.address.correctHint")}
        />
        <FormProblem form={form} />
      </Section>
    </StackScreen>
  );
}
