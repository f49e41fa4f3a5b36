import type { Obstacle } from "@fantamates/domain/rules/playability";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";

/** Words obstacles of one kind as what an admin still has to do. */
export function useObstacleText(): (obstacles: readonly Obstacle[]) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (obstacles) => {
    const missing: string[] = [];
    for (const obstacle of obstacles) {
      if (obstacle.kind === "budget") return t("setup.overBudget", obstacle);
      const who = obstacle.kind === "role" ? obstacle.role : "players";
      missing.push(t(`setup.counts.${who}`, { count: obstacle.needed - obstacle.available }));
    }
    return t("setup.stillNeeded", { missing: format.list(missing) });
  };
}
