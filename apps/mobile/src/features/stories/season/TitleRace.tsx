import type { SeasonStories } from "@fantamates/domain/contract/stories/schemas";
import { Card, LineChart, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useFormat } from "../../../i18n/format";

export function TitleRace({ race, people }: SeasonStories): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ownId = useMembership().member.id;
  if (race.kickoffs.length < 2 || race.managers.length < 2) return null;

  const series = race.managers.map(({ memberId, gaps }) => ({
    id: memberId,
    name: people.find(({ id }) => id === memberId)?.name ?? "",
    values: gaps,
    highlight: memberId === ownId,
  }));
  const gaps = series.map(({ name, values }) => `${name} ${format.number(values.at(-1) ?? 0)}`);

  return (
    <Card title={t("stories.race.title")}>
      <Text variant="caption">{t("stories.race.caption")}</Text>
      <LineChart
        label={t("stories.race.label", { gaps: gaps.join("; ") })}
        series={series}
        xLabels={race.kickoffs.map((kickoff) => format.pattern(kickoff, "d MMM"))}
        format={(gap) => format.number(Math.round(gap))}
      />
    </Card>
  );
}
