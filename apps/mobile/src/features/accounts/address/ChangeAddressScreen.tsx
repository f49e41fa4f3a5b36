import { Badge, Button, Card, MainAction, space, Text } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useMe } from "../../../data/me";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem } from "../../../forms/fields";
import { StackScreen } from "../../../shell/StackScreen";
import { AccountField } from "../AccountField";
import { CodeIfNeeded } from "../password/CodeIfNeeded";
import { ForgottenPassword } from "../password/ForgottenPassword";
import { usePasswordQuestion } from "../password/password-question";
import { type ChangeRequest, NewAddressCode } from "./NewAddressCode";

export function ChangeAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { user } = useMe();
  const question = usePasswordQuestion();
  const [asked, setAsked] = useState<ChangeRequest>();
  const form = useApiForm("requestEmailChange", {
    defaultValues: { email: "", password: "" },
    toBody: (values) => (question.isAsked ? values : { email: values.email }),
    onSubmit: (body) => api.requestEmailChange({ body }).then(() => body, question.askIfRefused),
    onDone: setAsked,
    fieldFor: { password_wrong: "password", email_taken: "email", email_unchanged: "email" },
    askBeforeLeaving: false,
  });
  const frame = { title: t("accounts.address.change.title"), backTo: "/account" };

  if (asked) {
    return (
      <StackScreen {...frame}>
        <NewAddressCode asked={asked} />
        <Button
          variant="quiet"
          label={t("accounts.link.otherAddress")}
          onPress={() => setAsked(undefined)}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      {...frame}
      footer={
        <MainAction
          label={t("accounts.address.change.send")}
          onPress={form.submit}
          busy={form.formState.isSubmitting}
        />
      }
    >
      <Card gap={space.xs} alignItems="flex-start">
        <Text variant="caption">{t("accounts.address.change.current")}</Text>
        <Text variant="strong" maxWidth="100%">
          {user.email}
        </Text>
        <Badge tone="good" icon={Check} label={t("accounts.address.confirmed")} />
      </Card>
      <AccountField
        form={form}
        name="email"
        kind="email"
        label={t("accounts.address.change.field")}
        hint={t("accounts.address.change.hint")}
        next={question.isAsked ? "password" : undefined}
      />
      {question.isAsked && (
        <>
          <AccountField form={form} name="password" kind="password" />
          <ForgottenPassword onProved={question.waive} />
        </>
      )}
      <FormProblem form={form} />
      <CodeIfNeeded question={question} retry={form.submit} />
    </StackScreen>
  );
}
