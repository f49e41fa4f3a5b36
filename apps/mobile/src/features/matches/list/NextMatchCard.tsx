import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import {
  Badge,
  Button,
  FeatureCard,
  Icon,
  space,
  Tappable,
  Text,
  Wrap,
  XStack,
} from "@fantamates/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpenBuilder } from "../../lineups/lineup-state";
import { Countdown } from "../Countdown";
import { Eyebrow } from "../Eyebrow";
import { matchTitle } from "../match-words";
import { ReadinessBadges } from "../ReadinessBadges";
import { WhenAndWhere } from "../WhenAndWhere";

export function NextMatchCard({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const openBuilder = useOpenBuilder(match);
  return (
    <FeatureCard gap={space.lg}>
      <Tappable onPress={() => router.push(`/match/${match.id}`)} style={{ gap: space.md }}>
        <Wrap justifyContent="space-between">
          <Eyebrow>{t("matches.next")}</Eyebrow>
          <Countdown to={match.startsAt}>
            {(time) => <Badge tone="onNavy" icon={Clock} label={t("matches.locksIn", { time })} />}
          </Countdown>
        </Wrap>
        <XStack alignItems="center" justifyContent="space-between" marginBottom={-space.sm}>
          <Text variant="title" color="$onNavy" numberOfLines={3}>
            {matchTitle(t, match)}
          </Text>
          <Icon icon={ChevronRight} color="onNavy" />
        </XStack>
        <WhenAndWhere match={match} />
        <ReadinessBadges match={match} />
      </Tappable>
      <Button variant="onNavy" {...openBuilder} />
    </FeatureCard>
  );
}
