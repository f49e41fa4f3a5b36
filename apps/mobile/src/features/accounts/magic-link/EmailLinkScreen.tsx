import { MAGIC_LINK } from "@fantamates/domain/rules/magic-link";
import { Button } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useApiForm } from "../../../forms/api-form";
import { SubmitButton } from "../../../forms/SubmitButton";
import { goBack } from "../../../shell/navigation";
import { useSession } from "../../../state/session";
import { AccountField } from "../AccountField";
import { useCarriedAddress } from "../entrance/carried-address";
import { EntranceScreen } from "../entrance/EntranceScreen";
import { CodeForm } from "./CodeForm";
import { stopOnTheWay } from "./magic-sign-in";

export function EmailLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const [sentTo, setSentTo] = useState<string>();
  const form = useApiForm("requestMagicLink", {
    defaultValues: { email: useCarriedAddress() },
    toBody: (values) => values,
    onSubmit: (body) => api.requestMagicLink({ body }),
    onDone: askForCode,
    askBeforeLeaving: false,
  });

  async function askForCode(): Promise<void> {
    if (await form.trigger()) setSentTo(form.getValues("email").trim());
  }

  if (sentTo) {
    return (
      <EntranceScreen
        compact
        title={t("accounts.link.sentTitle")}
        intro={t("accounts.link.sent", { email: sentTo, minutes: MAGIC_LINK.minutes })}
      >
        <CodeForm
          email={sentTo}
          onVerified={(signedIn) => signIn(signedIn, { via: stopOnTheWay(signedIn) })}
        />
        <Button
          variant="quiet"
          label={t("accounts.link.otherAddress")}
          onPress={() => setSentTo(undefined)}
        />
      </EntranceScreen>
    );
  }

  return (
    <EntranceScreen compact title={t("accounts.link.title")} intro={t("accounts.link.intro")}>
      <AccountField form={form} name="email" kind="email" />
      <SubmitButton form={form} label={t("accounts.link.send")} />
      <Button variant="secondary" label={t("accounts.link.haveCode")} onPress={askForCode} />
      <Button
        variant="quiet"
        label={t("accounts.link.usePassword")}
        onPress={() => goBack("/sign-in")}
      />
    </EntranceScreen>
  );
}
