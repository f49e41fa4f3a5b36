import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import { Banner } from "@fantamates/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorText } from "../../i18n/error-text";
import { useRatingsWrite } from "./ratings-write";

/** Says so when ratings published from this device have not reached the team. */
export function RatingsNotes({ match }: { match: MatchHeader }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { isUnsent, refusal, dismiss } = useRatingsWrite(match);
  if (isUnsent) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t("offline.notSentYet")}
        message={t("ratings.unsent")}
      />
    );
  }
  return (
    refusal && (
      <Banner
        tone="bad"
        title={t("ratings.notPublished")}
        message={errorText(refusal)}
        onDismiss={dismiss}
      />
    )
  );
}
