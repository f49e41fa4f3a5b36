import { MAGIC_LINK } from "@fantamates/domain/rules/magic-link";
import { Button, Sheet, Text } from "@fantamates/ui";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiAction } from "../../../data/account-queries";
import { useMe } from "../../../data/me";
import { useSession } from "../../../state/session";
import { CodeForm } from "../magic-link/CodeForm";
import type { MagicSignIn } from "../magic-link/magic-sign-in";

/** Lets someone who is signed in give a mailed code where their password is asked for. */
export function ForgottenPassword({ onProved }: { onProved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = useMe().user;
  const { signIn } = useSession();
  const queryClient = useQueryClient();
  const request = useApiAction("requestMagicLink");
  const [isAsking, setAsking] = useState(false);

  async function accept(signedIn: MagicSignIn): Promise<void> {
    await signIn(signedIn);
    void queryClient.invalidateQueries();
    setAsking(false);
    onProved();
  }

  return (
    <>
      <Button
        variant={hasPassword ? "quiet" : "secondary"}
        label={t(hasPassword ? "accounts.password.forgotten" : "accounts.password.sendCode")}
        onPress={async () => setAsking(await request.run({ body: { email } }))}
        busy={request.isPending}
      />
      <Sheet open={isAsking} title={t("accounts.link.sentTitle")} onClose={() => setAsking(false)}>
        <Text color="$muted">
          {t("accounts.password.codeSent", { email, minutes: MAGIC_LINK.minutes })}
        </Text>
        <CodeForm email={email} onVerified={accept} />
      </Sheet>
    </>
  );
}
