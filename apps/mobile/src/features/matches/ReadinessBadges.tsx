import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { Badge, Wrap } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LineupBadge } from "../lineups/LineupBadge";

export function ReadinessBadges({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Wrap>
      {match.calledUp === true && <Badge tone="good" icon={Check} label={t("matches.calledUp")} />}
      {match.calledUp === false && <Badge label={t("matches.notCalledUp")} />}
      <LineupBadge match={match} />
    </Wrap>
  );
}
