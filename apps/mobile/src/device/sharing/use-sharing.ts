import { useToast } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

import { shareOnWhatsApp, shareText } from ".";
import { copyText } from "./copy-text";
import type { ShareOutcome } from "./types";

type Send = (text: string) => Promise<void>;

/** Ways to pass a text on. Each says so when it was copied or failed; call them straight from a tap. */
export function useSharing(): Record<"share" | "whatsApp" | "copy", Send> {
  const { t } = useTranslation();
  const toast = useToast();

  const reporting =
    (send: (text: string) => Promise<ShareOutcome>): Send =>
    async (text) => {
      const outcome = await send(text).catch(() => "failed");
      if (outcome === "copied") toast(t("callups.sharing.copied"));
      if (outcome === "failed") toast(t("callups.sharing.failed"), "bad");
    };

  return {
    share: reporting(shareText),
    whatsApp: reporting(shareOnWhatsApp),
    copy: reporting(copyText),
  };
}
