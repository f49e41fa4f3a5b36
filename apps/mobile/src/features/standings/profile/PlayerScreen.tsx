import { Skeleton } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { QueryView } from "../../../shell/QueryView";
import { StackScreen } from "../../../shell/StackScreen";
import { useViewedSeason } from "../../../state/team-choice";
import { useSeasonTitle } from "../../seasons/season-title";
import { ProfileHeading } from "./ProfileHeading";
import { SeasonStats } from "./SeasonStats";

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const stats = useTeamQuery("getMemberStats", { memberId, query: useViewedSeason().query });

  return (
    <StackScreen title={t("common.tabs.profile")} subtitle={useSeasonTitle()} backTo="/leaderboard">
      <QueryView query={stats} loading={<Skeleton feature />}>
        {(season) => (
          <>
            <ProfileHeading member={season.member} />
            <SeasonStats stats={season} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
