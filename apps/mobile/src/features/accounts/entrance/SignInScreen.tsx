import { Banner, Button } from "@fantamates/ui";
import { router } from "expo-router";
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
      <AccountField form={form} name="email" kind="email" next="password" />
      <AccountField form={form} name="password" kind="password" />
      <SubmitButton form={form} label={t("accounts.signIn.title")} />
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
