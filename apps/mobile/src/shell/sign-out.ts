import { useConfirm, useToast } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

import { useErrorText } from "../i18n/error-text";
import type { Account } from "../state/account";
import { hasUnsentDraft } from "../state/draft-store";
import { useAccount } from "../state/runtime";
import { useSession } from "../state/session";

async function hasUnsentWork({ outbox, drafts }: Account): Promise<boolean> {
  const entries = await outbox.update((stored) => stored);
  return entries.some(({ state }) => state !== "accepted") || hasUnsentDraft(drafts);
}

export function useSignOut(): (options?: { everywhere?: boolean }) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const account = useAccount();
  const { forget } = useSession();

  const agreesToLoseWork = (): Promise<boolean> =>
    confirm({
      title: t("offline.signOut.title"),
      message: t("offline.signOut.message"),
      confirmLabel: t("offline.signOut.confirm"),
      destructive: true,
    });

  return async ({ everywhere = false } = {}) => {
    if ((await hasUnsentWork(account)) && !(await agreesToLoseWork())) return;
    try {
      // This device can sign itself out without signal. Only the server can sign out the others.
      if (everywhere) await account.client.api.signOut({ body: { everywhere } });
      await forget();
    } catch (error) {
      toast(errorText(error), "bad");
    }
  };
}
