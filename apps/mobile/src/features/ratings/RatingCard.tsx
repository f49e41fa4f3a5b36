import type { SheetPlayer } from "@fantamates/domain/contract/ratings/schemas";
import { DID_NOT_PLAY, type Performance, scorePlayer } from "@fantamates/domain/rules/player-score";
import { Badge, Card, Figure, Row, Text, XStack } from "@fantamates/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { useWatchedPart } from "../../state/watchable";
import { MemberAvatar } from "../roster/MemberAvatar";
import { RoleBadge } from "../roster/RoleBadge";
import { BonusBadges } from "../scoring/BonusBadges";
import { Counter } from "./Counter";
import { MatchEvents } from "./MatchEvents";
import { awaitsVote, countsConceded, linesOf, withEntries } from "./ratings-draft";
import type { RatingsEntry } from "./use-ratings-entry";
import { VoteButtons } from "./VoteButtons";

interface RatingCardProps extends Pick<RatingsEntry, "sheet" | "draft" | "edit"> {
  player: SheetPlayer;
  isOpen: boolean;
  onToggle: (memberId: string) => void;
}

export const RatingCard = memo(function RatingCard(props: RatingCardProps): ReactNode {
  const { player, sheet, draft, edit, isOpen, onToggle } = props;
  const { scoring } = sheet;
  const { t } = useTranslation();
  const format = useFormat();
  const performance = useWatchedPart(draft, (current) => {
    const line = linesOf(current, sheet).find((listed) => listed.player.id === player.id);
    return line?.performance ?? DID_NOT_PLAY;
  });
  const score = scorePlayer(performance, player.role, scoring);
  const enter = (change: Partial<Performance>): void =>
    edit((draft) => withEntries(draft, [player.id], change));

  return (
    <Card role="group" aria-label={player.name} padding={0}>
      <Row
        leading={<MemberAvatar member={player} />}
        title={player.name}
        subtitle={
          <>
            <RoleBadge role={player.role} />
            {awaitsVote(performance) && <Text variant="caption">{t("ratings.notRated")}</Text>}
            {!isOpen && <BonusBadges bonuses={score.bonuses} />}
          </>
        }
        trailing={
          performance.played ? (
            score.played && (
              <Figure value={format.points(score.fantaScore)} unit={t("ratings.score")} />
            )
          ) : (
            <Badge label={t("ratings.didNotPlay")} />
          )
        }
        expanded={isOpen}
        onPress={() => onToggle(player.id)}
        below={
          <>
            <VoteButtons vote={score.vote} onVote={(vote) => enter({ played: true, vote })} />
            {countsConceded({ player, performance }, scoring) && (
              <XStack>
                <Counter
                  label={t("ratings.counters.goalsConceded")}
                  value={performance.goalsConceded}
                  onChange={(goalsConceded) => enter({ goalsConceded })}
                />
              </XStack>
            )}
            {isOpen && <MatchEvents performance={performance} scoring={scoring} onChange={enter} />}
          </>
        }
      />
    </Card>
  );
});
