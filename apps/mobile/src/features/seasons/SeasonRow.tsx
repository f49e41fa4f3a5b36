import type { Season } from "@fantamates/domain/contract/seasons/schemas";
import { Badge, Figure, Icon, Row, Text } from "@fantamates/ui";
import Flag from "lucide-react-native/icons/flag";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { startAfresh } from "../../shell/navigation";
import { useViewedSeason } from "../../state/team-choice";

export function SeasonRow({ season }: { season: Season }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { season: viewed, view } = useViewedSeason();
  const { id, label, isCurrent, champion } = season;

  function open(): void {
    view(isCurrent ? null : { id, label });
    startAfresh("/leaderboard");
  }

  return (
    <Row
      leading={<Icon icon={isCurrent ? Flag : Trophy} color={champion ? "warning" : "muted"} />}
      title={label}
      subtitle={
        <>
          {isCurrent && <Badge tone="good" label={t("seasons.current")} />}
          {champion && (
            <Text variant="label" color="$warning">
              {t("seasons.champion", { name: champion.name })}
            </Text>
          )}
          <Text variant="caption">{t("seasons.scored", { count: season.scoredMatches })}</Text>
        </>
      }
      trailing={
        champion && <Figure value={format.points(champion.total)} unit={t("matches.pointsUnit")} />
      }
      highlight={viewed ? viewed.id === id : isCurrent}
      chevron
      onPress={open}
    />
  );
}
