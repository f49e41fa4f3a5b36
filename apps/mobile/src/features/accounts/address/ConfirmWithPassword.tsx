import { Button } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem, FormTextField } from "../../../forms/fields";
import { useSession } from "../../../state/session";
import { EntranceScreen } from "../entrance/EntranceScreen";
import { OtherWayIn } from "../entrance/OtherWayIn";
import { INPUT_KINDS } from "../input-kinds";

export function ConfirmWithPassword({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const form = useApiForm("confirmEmailWithPassword", {
    defaultValues: { password: "" },
    toBody: ({ password }) => ({ token, password }),
    onSubmit: (body) => api.confirmEmailWithPassword({ body }),
    onDone: (signedIn) => signIn(signedIn),
    fieldFor: { password_wrong: "password" },
    askBeforeLeaving: false,
  });

  return (
    <EntranceScreen title={t("accounts.confirm.title")} intro={t("accounts.confirm.intro")}>
      <FormTextField
        control={form.control}
        name="password"
        label={t("accounts.fields.password")}
        {...INPUT_KINDS.currentPassword}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormProblem form={form} />
      <Button
        label={t("accounts.confirm.submit")}
        onPress={form.submit}
        busy={form.formState.isSubmitting}
      />
      <OtherWayIn
        question={t("accounts.signIn.noPassword")}
        label={t("accounts.signIn.useLink")}
        onPress={() => router.replace("/email-link")}
      />
    </EntranceScreen>
  );
}
