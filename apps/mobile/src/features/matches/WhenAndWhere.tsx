import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { MINUTE_MS } from "@fantamates/domain/rules/calendar-dates";
import { Text, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServerNow } from "../../data/server-time";
import { useFormat } from "../../i18n/format";
import { dotted } from "../../i18n/phrases";

export function WhenAndWhere({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow(MINUTE_MS);
  return (
    <YStack>
      <Text color="$onNavy">
        {dotted(
          `${format.nearDay(match.startsAt, now)} ${format.time(match.startsAt)}`,
          match.meetAt && t("events.detail.meet", { time: format.time(match.meetAt) }),
        )}
      </Text>
      {match.place ? (
        <Text color="$onNavy" numberOfLines={2}>
          {match.place}
        </Text>
      ) : null}
    </YStack>
  );
}
