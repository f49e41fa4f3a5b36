import type { Bonus } from "@fantamates/domain/rules/player-score";
import { Badge, type Tone } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

function toneOf({ kind, points }: Bonus): Tone {
  if (kind === "yellow") return "warning";
  return points > 0 ? "good" : "bad";
}

export function BonusBadges({ bonuses }: { bonuses: readonly Bonus[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return bonuses.map((bonus) => (
    <Badge
      key={bonus.kind}
      tone={toneOf(bonus)}
      label={`${t(`scoring.bonuses.${bonus.kind}`, { count: bonus.count })} ${format.signed(bonus.points)}`}
    />
  ));
}
