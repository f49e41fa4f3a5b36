import { Button, Text, useConfirm, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../../data/account-queries";
import { useApi } from "../../../data/api";
import { useMe } from "../../../data/me";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem } from "../../../forms/fields";
import { StackScreen } from "../../../shell/StackScreen";
import { useSession } from "../../../state/session";
import { AccountField } from "../AccountField";
import { ForgottenPassword } from "../password/ForgottenPassword";
import { usePasswordQuestion } from "../password/password-question";
import { LastAdminCard } from "./LastAdminCard";
import { Topic } from "./Topic";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const { forget } = useSession();
  const { email } = useMe().user;
  const question = usePasswordQuestion();
  const lastAdminOf = useApiQuery("getDeletionObstacles").data?.lastAdminOf ?? [];
  const isBlocked = lastAdminOf.length > 0;

  const form = useApiForm("deleteAccount", {
    defaultValues: { password: "" },
    toBody: (values) => (question.isAsked ? values : {}),
    async onSubmit(body) {
      const agreed = await confirm({
        title: t("privacy.delete.question"),
        message: t("privacy.delete.final"),
        confirmLabel: t("privacy.delete.confirm"),
        destructive: true,
      });
      if (!agreed) return;
      await api.deleteAccount({ body }).catch(question.askIfRefused);
      await forget();
      toast(t("privacy.delete.done"));
    },
    fieldFor: { password_wrong: "password" },
    askBeforeLeaving: false,
  });

  const footer = (
    <>
      {isBlocked && (
        <Text variant="label" textAlign="center">
          {t("privacy.delete.blocked")}
        </Text>
      )}
      <Button
        variant="destructive"
        label={t("privacy.delete.submit")}
        onPress={form.submit}
        busy={form.formState.isSubmitting}
        disabled={isBlocked}
      />
    </>
  );
  return (
    <StackScreen
      title={t("privacy.delete.title")}
      subtitle={email}
      backTo="/account"
      footer={footer}
    >
      <FormProblem form={form} />
      {lastAdminOf.map((team) => (
        <LastAdminCard key={team.id} {...team} />
      ))}
      <Topic name="erased" />
      <Topic name="kept" />
      {question.isAsked && !isBlocked && (
        <>
          <AccountField form={form} name="password" kind="password" />
          <ForgottenPassword onProved={question.waive} />
        </>
      )}
    </StackScreen>
  );
}
