import { IconButton, Skeleton } from "@fantamates/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamQuery } from "../../../data/team-queries";
import { QueryView } from "../../../shell/QueryView";
import { TabScreen } from "../../../shell/TabScreen";
import { useViewedSeason } from "../../../state/team-choice";
import { MatchList } from "./MatchList";

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { season, query } = useViewedSeason();
  const matches = useTeamQuery("listMatches", { query });
  const addMatch =
    member.isAdmin && !season
      ? { label: t("matches.add"), onPress: () => router.push("/event/new?type=match") }
      : undefined;

  return (
    <TabScreen
      title={t("common.tabs.matches")}
      action={
        addMatch && !!matches.data?.matches.length && <IconButton icon={Plus} {...addMatch} />
      }
      scroll={false}
    >
      <QueryView query={matches} loading={<Skeleton feature />}>
        {(data) => <MatchList matches={data.matches} addMatch={addMatch} />}
      </QueryView>
    </TabScreen>
  );
}
