import type { PlayerScore } from "@fantamates/domain/rules/player-score";
import { Badge, Figure, Row, Text } from "@fantamates/ui";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { BonusBadges } from "./BonusBadges";

interface ScoreRowProps {
  name: string;
  leading: ReactNode;
  score: PlayerScore;
  /** Whom they replaced, or who replaced them. */
  note?: string;
}

export function ScoreRow({ name, leading, score, note }: ScoreRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Row
      leading={leading}
      title={name}
      label={name}
      subtitle={
        <>
          <Text variant="caption">
            {score.played ? format.points(score.vote) : t("ratings.didNotPlay")}
          </Text>
          <BonusBadges bonuses={score.bonuses} />
          {note ? <Badge tone="info" icon={ArrowLeftRight} label={note} /> : null}
        </>
      }
      trailing={<Figure value={format.points(score.fantaScore)} />}
    />
  );
}
