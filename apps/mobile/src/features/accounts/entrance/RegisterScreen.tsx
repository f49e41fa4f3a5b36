import { LIMITS } from "@fantamates/domain/rules/limits";
import { Button } from "@fantamates/ui";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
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

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const form = useApiForm("register", {
    defaultValues: { displayName: "", email: "", password: "" },
    toBody: (values) => values,
    onSubmit: (body) => api.register({ body }),
    onDone: (signedIn) => signIn(signedIn),
    fieldFor: { email_taken: "email" },
    askBeforeLeaving: false,
  });

  return (
    <EntranceScreen compact title={t("accounts.register.title")}>
      <InvitationNote />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("accounts.fields.name")}
        hint={t("accounts.fields.nameHint")}
        {...INPUT_KINDS.name}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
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
        hint={t("accounts.fields.passwordHint", { min: LIMITS.password.min })}
        {...INPUT_KINDS.newPassword}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormProblem form={form} />
      <Button
        label={t("accounts.register.submit")}
        onPress={form.submit}
        busy={form.formState.isSubmitting}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t("accounts.register.useLink")}
        onPress={() => openEmailLink(form.getValues("email"))}
      />
      <OtherWayIn
        question={t("accounts.register.haveAccount")}
        label={t("accounts.signIn.title")}
        onPress={() => router.dismissTo("/sign-in")}
      />
    </EntranceScreen>
  );
}
