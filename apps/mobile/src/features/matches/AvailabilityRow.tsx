import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { Row, RowGroup, space, YStack } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AvailabilityButtons } from "../availability/AvailabilityButtons";

export function AvailabilityRow({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        title={t("matches.areYouIn")}
        subtitle={t("matches.seeAnswers")}
        onPress={() => router.push(`/event/${match.id}/answers`)}
        control={
          <YStack width="52%" paddingVertical={space.sm}>
            <AvailabilityButtons event={match} />
          </YStack>
        }
      />
    </RowGroup>
  );
}
