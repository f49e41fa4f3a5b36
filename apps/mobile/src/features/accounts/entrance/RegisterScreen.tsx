import { Button } from "@fantamates/ui";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useSession } from "../../../state/session";
import { InvitationNote } from "../../teams/invites/InvitationNote";
import { AccountField } from "../AccountField";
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
      <AccountField form={form} name="displayName" kind="name" next="email" />
      <AccountField form={form} name="email" kind="email" next="password" />
      <AccountField
        form={form}
        name="password"
        kind="newPassword"
        label={t("accounts.fields.password")}
      />
      <SubmitButton form={form} label={t("accounts.register.submit")} />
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
