import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { FeatureCard, space, Text, Wrap, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { Eyebrow } from "../Eyebrow";
import { placeText } from "../match-words";
import { WhenAndWhere } from "../WhenAndWhere";

export function PointsCard({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (match.status !== "scored") {
    return (
      <FeatureCard gap={space.xs}>
        <Eyebrow>{t("matches.lineupsLocked")}</Eyebrow>
        <Text variant="title" color="$onNavy">
          {t("matches.waiting")}
        </Text>
        <WhenAndWhere match={match} />
      </FeatureCard>
    );
  }

  return (
    <FeatureCard paddingVertical={space.lg}>
      <Wrap justifyContent="space-between">
        <YStack>
          <Eyebrow>{t("matches.yourPoints")}</Eyebrow>
          <Text variant="display" color="$onNavy">
            {format.points(match.joinedLater ? null : match.points)}
          </Text>
        </YStack>
        <YStack alignItems="flex-end" marginLeft="auto">
          <Text variant="heading" color="$onNavy">
            {placeText(t, format, match)}
          </Text>
          {match.average !== null && (
            <Text variant="caption" color="$onNavy">
              {t("matches.average", { points: format.points(match.average) })}
            </Text>
          )}
        </YStack>
      </Wrap>
    </FeatureCard>
  );
}
