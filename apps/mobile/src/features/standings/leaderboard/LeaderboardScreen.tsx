import { Segmented, Skeleton } from "@fantamates/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { QueryView } from "../../../shell/QueryView";
import { TabScreen } from "../../../shell/TabScreen";
import { useViewedSeason } from "../../../state/team-choice";
import { Awards } from "../../stories/season/Awards";
import { PlayerTables } from "../../stories/season/PlayerTables";
import { TitleRace } from "../../stories/season/TitleRace";
import { ShareTableButton } from "../../stories/share/ShareTableButton";
import { ManagerTable } from "./ManagerTable";

const VIEWS = ["managers", "players", "awards"] as const;

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { query } = useViewedSeason();
  const leaderboard = useTeamQuery("getLeaderboard", { query });
  const stories = useTeamQuery("getSeasonStories", { query });
  const [view, setView] = useState<(typeof VIEWS)[number]>("managers");

  return (
    <TabScreen
      title={t("common.tabs.leaderboard")}
      action={view === "managers" && <ShareTableButton rows={leaderboard.data?.rows ?? []} />}
      scroll={false}
      top={
        <Segmented
          kind="tabs"
          label={t("common.tabs.leaderboard")}
          options={VIEWS.map((value) => ({ value, label: t(`standings.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === "managers" ? (
        <QueryView query={leaderboard} loading={<Skeleton feature />}>
          {({ rows }) => (
            <ManagerTable rows={rows} below={stories.data && <TitleRace {...stories.data} />} />
          )}
        </QueryView>
      ) : (
        <QueryView query={stories}>
          {(season) => (view === "players" ? <PlayerTables {...season} /> : <Awards {...season} />)}
        </QueryView>
      )}
    </TabScreen>
  );
}
