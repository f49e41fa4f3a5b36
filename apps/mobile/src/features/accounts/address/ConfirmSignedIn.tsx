import { ApiError } from "@fantamates/domain/contract/api-error";
import { Banner, Button, Skeleton } from "@fantamates/ui";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../data/account-queries";
import { useErrorText } from "../../../i18n/error-text";
import { startAfresh } from "../../../shell/navigation";
import { useSignOut } from "../../../shell/sign-out";
import { EntranceScreen } from "../entrance/EntranceScreen";

function NextStep({ error, retry }: { error: Error; retry: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  switch (error instanceof ApiError && error.code) {
    case "confirmation_for_other_account":
      return <Button label={t("accounts.signOut.here")} onPress={() => signOut()} />;
    case "confirmation_link_spent":
      return (
        <Button label={t("accounts.confirm.toAccount")} onPress={() => startAfresh("/account")} />
      );
    default:
      return <Button label={t("common.tryAgain")} onPress={retry} />;
  }
}

export function ConfirmSignedIn({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate: confirm, data: user, error } = useApiMutation("confirmEmail");
  useEffect(() => confirm({ body: { token } }), [confirm, token]);

  if (user) {
    return (
      <EntranceScreen
        title={t("accounts.confirm.doneTitle")}
        intro={t("accounts.confirm.done", { email: user.email })}
      >
        <Button label={t("accounts.openApp")} onPress={() => startAfresh("/")} />
      </EntranceScreen>
    );
  }
  return (
    <EntranceScreen title={t("accounts.confirm.title")}>
      {error ? (
        <>
          <Banner tone="bad" message={errorText(error)} />
          <NextStep error={error} retry={() => confirm({ body: { token } })} />
          <Button variant="quiet" label={t("accounts.openApp")} onPress={() => startAfresh("/")} />
        </>
      ) : (
        <Skeleton rows={1} />
      )}
    </EntranceScreen>
  );
}
