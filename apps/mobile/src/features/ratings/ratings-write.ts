import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import { useTranslation } from "react-i18next";

import { type QueuedWrite, useQueuedWrite } from "../../data/queued-writes";
import { dotted } from "../../i18n/phrases";
import { matchTitle } from "../matches/match-words";

export function useRatingsWrite(match: MatchHeader): QueuedWrite<"publishRatings"> {
  const { t } = useTranslation();
  return useQueuedWrite(
    "publishRatings",
    { matchId: match.id },
    {
      title: dotted(t("ratings.title"), matchTitle(t, match)),
      screen: `/match/${match.id}/ratings`,
    },
  );
}
