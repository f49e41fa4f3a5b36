import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { BestLineup } from "@fantamates/domain/rules/best-lineup";
import { fieldedPicks } from "@fantamates/domain/rules/lineup-score";
import { byRole } from "@fantamates/domain/rules/roles";
import { Card, space, StatGrid, Text, XStack, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { peopleNamed, shortName } from "../lineups/people";
import { scoresIn } from "../matches/detail/scores";
import { RoleBadge } from "../roster/RoleBadge";

interface LineupColumnProps {
  match: MatchDetail;
  lineup: BestLineup | SavedLineup;
  label: string;
}

function Line({
  badge,
  name,
  points,
}: {
  badge?: ReactNode;
  name: string;
  points: string;
}): ReactNode {
  return (
    <XStack alignItems="center" gap={space.xs}>
      {badge}
      <Text variant="label" flex={1} numberOfLines={badge ? 1 : undefined}>
        {name}
      </Text>
      <Text variant="label" flexShrink={0}>
        {points}
      </Text>
    </XStack>
  );
}

/** A scored lineup, narrow enough to stand beside another. */
export function LineupColumn({ match, lineup, label }: LineupColumnProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scoreOf = scoresIn(match);
  const substitutions = "substitutions" in lineup ? lineup.substitutions : [];
  const fielded = peopleNamed(fieldedPicks(lineup.picks, substitutions), match.people).sort(
    (a, b) => byRole(a, b) || scoreOf(b.id).fantaScore - scoreOf(a.id).fantaScore,
  );
  const target = match.people.find(({ id }) => id === lineup.modifierTarget);

  return (
    <YStack flexGrow={1} gap={space.sm}>
      <StatGrid stats={[{ label, value: format.points(lineup.points) }]} />
      <Card flexGrow={1} padding={space.md} gap={space.sm}>
        {fielded.map((player) => (
          <Line
            key={player.id}
            badge={<RoleBadge role={player.role} />}
            name={shortName(player)}
            points={format.points(scoreOf(player.id).fantaScore)}
          />
        ))}
        {target && (
          <Line
            name={`${t(`scoring.modifiers.${lineup.modifier}`)}: ${shortName(target)}`}
            points={format.signed(lineup.modifierEffect ?? 0)}
          />
        )}
      </Card>
    </YStack>
  );
}
