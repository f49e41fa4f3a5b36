import type { MemberStats } from "@fantamates/domain/contract/standings/schemas";
import { BarChart, Card, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";

/** Scores above the player's own average stand out. */
export function FormChart({ stats }: { stats: MemberStats }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { recentScores, playerAverage } = stats;
  const spoken = recentScores.map((score) =>
    score === null ? t("profile.form.absent") : format.number(score),
  );

  return (
    <Card title={t("profile.form.title", { count: recentScores.length })}>
      <BarChart
        label={t("profile.form.label", { scores: spoken.join("; ") })}
        bars={recentScores.map((score, at) => ({
          key: String(at),
          value: score,
          text: score === null ? "–" : format.number(score),
          highlight: score !== null && playerAverage !== null && score >= playerAverage,
        }))}
      />
      <Text variant="micro">{t("profile.form.key")}</Text>
    </Card>
  );
}
