import type { Season } from "@fantamates/domain/contract/seasons/schemas";
import {
  Badge,
  EmptyState,
  Figure,
  Icon,
  MainAction,
  Row,
  RowGroup,
  Section,
  Text,
} from "@fantamates/ui";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";
import { startAfresh } from "../../shell/navigation";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { useViewedSeason } from "../../state/team-choice";

function SeasonRow({ season }: { season: Season }): ReactNode {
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
        champion && <Figure value={format.points(champion.total)} unit={t("seasons.points")} />
      }
      highlight={viewed ? viewed.id === id : isCurrent}
      chevron
      onPress={open}
    />
  );
}

function SeasonRows({ seasons }: { seasons: readonly Season[] }): ReactNode {
  return (
    <RowGroup>
      {seasons.map((season) => (
        <SeasonRow key={season.id} season={season} />
      ))}
    </RowGroup>
  );
}

export function SeasonsScreen(): ReactNode {
  const { t } = useTranslation();
  const { team, member } = useMembership();
  const query = useTeamQuery("listSeasons");
  const startNew = (): void => router.push("/seasons/new");

  return (
    <StackScreen
      title={t("seasons.title")}
      subtitle={team.name}
      footer={member.isAdmin && <MainAction label={t("seasons.start.open")} onPress={startNew} />}
    >
      <QueryView query={query}>
        {({ seasons }) => (
          <>
            <SeasonRows seasons={seasons.filter((season) => season.isCurrent)} />
            {seasons.length > 1 ? (
              <Section title={t("seasons.past")}>
                <SeasonRows seasons={seasons.filter((season) => !season.isCurrent)} />
                <Text variant="caption">{t("seasons.pastHint")}</Text>
              </Section>
            ) : (
              <EmptyState
                icon={Trophy}
                title={t("seasons.none.title")}
                message={t("seasons.none.message")}
              />
            )}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
