import { ApiError } from "@fantamates/domain/contract/api-error";
import { Banner, Button } from "@fantamates/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useMeQuery } from "../../../data/me";
import { useErrorText } from "../../../i18n/error-text";
import { startAfresh } from "../../../shell/navigation";
import { Onward } from "../../../shell/Onward";
import { useSession } from "../../../state/session";
import { EntranceScreen } from "../entrance/EntranceScreen";
import { stopOnTheWay } from "./magic-sign-in";

/** Mail scanners open links and run their scripts, so only a tap spends this one. */
export function ContinueScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const api = useApi();
  const queryClient = useQueryClient();
  const errorText = useErrorText();
  const { signIn, isSignedIn } = useSession();
  const current = useMeQuery().data?.user;

  const spend = useMutation({
    async mutationFn() {
      if (!token) throw new ApiError("sign_in_link_spent");
      const signedIn = await api.verifyMagicLink({ body: { token } });
      await signIn(signedIn, { via: stopOnTheWay(signedIn) });
      void queryClient.invalidateQueries();
    },
  });

  const isSpent = spend.error instanceof ApiError && spend.error.code === "sign_in_link_spent";

  return (
    <EntranceScreen
      title={t("accounts.continue.title")}
      intro={isSpent ? undefined : t("accounts.continue.intro")}
    >
      {current && spend.isIdle && (
        <Banner message={t("accounts.continue.signedIn", { email: current.email })} />
      )}
      {spend.isError && <Banner tone="bad" message={errorText(spend.error)} />}
      {isSpent ? (
        <Button
          label={t(isSignedIn ? "accounts.openApp" : "accounts.continue.askAgain")}
          onPress={() => startAfresh(isSignedIn ? "/" : "/email-link")}
        />
      ) : (
        <Button
          label={t("common.continue")}
          onPress={() => spend.mutate()}
          busy={spend.isPending || spend.isSuccess}
        />
      )}
      {spend.isSuccess && <Onward />}
    </EntranceScreen>
  );
}
