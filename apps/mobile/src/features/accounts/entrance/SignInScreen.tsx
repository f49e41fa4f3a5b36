import { Banner, Button } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem, FormTextField } from "../../../forms/fields";
import { useSession } from "../../../state/session";
import { InvitationNote } from "../../teams/invites/InvitationNote";
import { INPUT_KINDS } from "../input-kinds";
import { openEmailLink } from "./carried-address";
import { EntranceScreen } from "./EntranceScreen";
import { OtherWayIn } from "./OtherWayIn";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn, hasExpired } = useSession();
  const form = useApiForm("login", {
    defaultValues: { email: "", password: "" },
    toBody: (values) => values,
    onSubmit: (body) => api.login({ body }),
    onDone: (signedIn) => signIn(signedIn),
    fieldFor: { credentials_wrong: "password" },
    askBeforeLeaving: false,
  });

  return (
    <EntranceScreen title={t("accounts.signIn.title")}>
      {hasExpired && <Banner message={t("accounts.signIn.expired")} />}
      <InvitationNote />
      <FormTextField
        control={form.control}
        name="email"
        label={t("accounts.fields.email")}
        {...INPUT_KINDS.email}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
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
        label={t("accounts.signIn.title")}
        onPress={form.submit}
        busy={form.formState.isSubmitting}
      />
      <OtherWayIn
        question={t("accounts.signIn.noPassword")}
        label={t("accounts.signIn.useLink")}
        onPress={() => openEmailLink(form.getValues("email"))}
      />
      <Button
        variant="secondary"
        label={t("accounts.signIn.register")}
        onPress={() => router.push("/register")}
      />
    </EntranceScreen>
  );
}
