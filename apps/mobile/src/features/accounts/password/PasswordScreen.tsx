import { Banner, Button, MainAction, Text, useToast } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../data/account-queries";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem } from "../../../forms/fields";
import { goBack, useCloseScreen } from "../../../shell/navigation";
import { StackScreen } from "../../../shell/StackScreen";
import { AccountField } from "../AccountField";
import { CodeIfNeeded } from "./CodeIfNeeded";
import { ForgottenPassword } from "./ForgottenPassword";
import { usePasswordQuestion } from "./password-question";

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { offer } = useLocalSearchParams<{ offer?: string }>();
  const backTo = offer ? "/" : "/account";
  const closeScreen = useCloseScreen(backTo);
  const question = usePasswordQuestion(offer !== undefined);
  const save = useApiMutation("setPassword");
  const form = useApiForm("setPassword", {
    defaultValues: { currentPassword: "", password: "" },
    toBody: (values) => (question.isAsked ? values : { password: values.password }),
    onSubmit: (body) => save.mutateAsync({ body }).catch(question.askIfRefused),
    onDone() {
      toast(t("accounts.password.saved"));
      closeScreen();
    },
    fieldFor: { password_wrong: "currentPassword" },
    askBeforeLeaving: false,
  });

  return (
    <StackScreen
      title={t("accounts.password.title")}
      backTo={backTo}
      footer={
        <>
          <MainAction
            label={t("accounts.password.save")}
            onPress={form.submit}
            busy={form.formState.isSubmitting}
          />
          {offer ? (
            <Button
              variant="quiet"
              label={t("accounts.password.notNow")}
              onPress={() => goBack()}
            />
          ) : null}
        </>
      }
    >
      {offer ? (
        <Banner
          tone="good"
          title={t("accounts.password.signedIn")}
          message={t(offer === "revoked" ? "accounts.password.revoked" : "accounts.password.offer")}
        />
      ) : null}
      {question.isAsked && (
        <>
          <AccountField
            form={form}
            name="currentPassword"
            kind="password"
            label={t("accounts.fields.currentPassword")}
            next="password"
          />
          <ForgottenPassword onProved={question.waive} />
        </>
      )}
      <AccountField form={form} name="password" kind="newPassword" />
      <Text variant="caption">{t("accounts.password.signsOthersOut")}</Text>
      <FormProblem form={form} />
      <CodeIfNeeded question={question} retry={form.submit} />
    </StackScreen>
  );
}
