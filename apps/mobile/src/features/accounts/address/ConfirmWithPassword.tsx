import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useSession } from "../../../state/session";
import { AccountField } from "../AccountField";
import { EntranceScreen } from "../entrance/EntranceScreen";
import { OtherWayIn } from "../entrance/OtherWayIn";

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
      <AccountField form={form} name="password" kind="password" />
      <SubmitButton form={form} label={t("accounts.confirm.submit")} />
      <OtherWayIn
        question={t("accounts.signIn.noPassword")}
        label={t("accounts.signIn.useLink")}
        onPress={() => router.replace("/email-link")}
      />
    </EntranceScreen>
  );
}
