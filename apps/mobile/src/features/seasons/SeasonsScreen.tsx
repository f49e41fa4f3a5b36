import type { Season } from "@fantamates/domain/contract/seasons/schemas";
import { EmptyState, MainAction, RowGroup, Section, Text } from "@fantamates/ui";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { SeasonRow } from "./SeasonRow";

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
