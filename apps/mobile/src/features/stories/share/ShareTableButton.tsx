import type { LeaderboardRow } from "@fantamates/domain/contract/standings/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSeasonTitle } from "../../seasons/season-title";
import { SharePosterButton } from "./SharePosterButton";

export function ShareTableButton({ rows }: { rows: LeaderboardRow[] }): ReactNode {
  const { t } = useTranslation();
  const seasonTitle = useSeasonTitle();
  const [leader] = rows;
  if (!leader || rows.every((row) => row.matches === 0)) return null;

  return (
    <SharePosterButton
      label={t("stories.share.table")}
      overline={seasonTitle}
      title={t("common.tabs.leaderboard")}
      subtitle={t("stories.share.onTop", { name: leader.name })}
      places={rows.map(({ memberId, name, rank, total }) => ({
        id: memberId,
        name,
        rank,
        points: total,
      }))}
    />
  );
}
