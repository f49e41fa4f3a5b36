import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { BestLineup } from "@fantamates/domain/rules/best-lineup";
import { fieldedPicks } from "@fantamates/domain/rules/lineup-score";
import { ROLES } from "@fantamates/domain/rules/roles";
import { Card, space, Text, XStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { peopleNamed, shortName } from "../lineups/people";
import { scoresIn } from "../matches/detail/scores";
import { RoleBadge } from "../roster/RoleBadge";

type Compared = BestLineup | SavedLineup;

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

function Column({ match, lineup }: { match: MatchDetail; lineup: Compared }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scoreOf = scoresIn(match);
  const substitutions = "substitutions" in lineup ? lineup.substitutions : [];
  const fielded = peopleNamed(fieldedPicks(lineup.picks, substitutions), match.people).sort(
    (a, b) =>
      ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
      scoreOf(b.id).fantaScore - scoreOf(a.id).fantaScore,
  );
  const target = match.people.find(({ id }) => id === lineup.modifierTarget);

  return (
    <Card flex={1} flexBasis={0} padding={space.md} gap={space.sm}>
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
  );
}

export function LineupsSideBySide({
  match,
  lineups,
}: {
  match: MatchDetail;
  lineups: Compared[];
}): ReactNode {
  return (
    <XStack gap={space.sm}>
      {lineups.map((lineup, side) => (
        <Column key={side} match={match} lineup={lineup} />
      ))}
    </XStack>
  );
}
