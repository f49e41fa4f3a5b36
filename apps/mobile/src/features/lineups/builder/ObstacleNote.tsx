import type { Obstacle } from "@fantamates/domain/rules/playability";
import { Banner } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { obstacleText } from "./builder-words";

const MENDED_AT = { players: "/manage/roster", role: "/manage/roles", budget: "/manage/prices" };

export function ObstacleNote({ obstacles: [first] }: { obstacles: Obstacle[] }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMembership().member;
  if (!first) return null;
  const reason = obstacleText(t, first);
  const mend = {
    label: t(`lineups.obstacles.mend.${first.kind}`),
    onPress: () => router.push(MENDED_AT[first.kind]),
  };
  return (
    <Banner
      tone="warning"
      title={t("lineups.obstacles.title")}
      message={isAdmin ? reason : `${reason} ${t("lineups.obstacles.askAdmin")}`}
      action={isAdmin ? mend : undefined}
    />
  );
}
