import { Banner, space, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useViewedSeason } from "../../state/team-choice";

export function PastSeasonNote(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const { season, view } = useViewedSeason();
  if (!season) return null;
  return (
    <YStack paddingBottom={space.md}>
      <Banner
        pinned
        message={t("common.pastSeason.viewing", { season: season.label })}
        action={{
          label: t("common.pastSeason.leave", { season: team.season }),
          onPress: () => view(null),
        }}
      />
    </YStack>
  );
}
