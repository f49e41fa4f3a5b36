import type { SeasonStories } from "@fantamates/domain/contract/stories/schemas";
import type { Award } from "@fantamates/domain/rules/awards";
import { EmptyState, GroupedList } from "@fantamates/ui";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../../data/refresh";
import { useFormat } from "../../../i18n/format";
import { capitalised } from "../../../i18n/phrases";
import { peopleNamed } from "../../lineups/people";
import { HonourRow } from "../HonourRow";

export function Awards({ awards, months, finished, people }: SeasonStories): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const heading = (period: string, isOver: boolean): string =>
    isOver ? period : t("stories.soFar", { period });

  function figureOf({ kind, value }: Award): { value: string; unit?: string } {
    if (kind === "average") return { value: format.average(value) };
    if (kind === "manager" || kind === "player" || kind === "bestMatch") {
      return { value: format.points(value), unit: t("matches.pointsUnit") };
    }
    return { value: format.number(value), unit: t(`stories.units.${kind}`, { count: value }) };
  }

  const season = {
    key: "season",
    title: heading(t("stories.season"), finished),
    data: awards.map((award) => ({
      ...award,
      honour: t(
        award.kind === "manager" && finished ? "stories.champion" : `stories.awards.${award.kind}`,
      ),
    })),
  };
  const monthly = months.map((month) => ({
    key: month.month,
    title: heading(
      capitalised(format.calendarDate(`${month.month}-01`, "LLLL yyyy")),
      month.finished,
    ),
    data: month.awards.map((award) => ({
      ...award,
      honour: t(award.kind === "manager" ? "stories.managerOfMonth" : "stories.playerOfMonth"),
    })),
  }));

  return (
    <GroupedList
      onRefresh={useRefresh()}
      sections={[season, ...monthly]}
      keyOf={(award) => award.kind}
      renderItem={(award) => (
        <HonourRow
          honour={award.honour}
          holders={peopleNamed(award.memberIds, people)}
          {...figureOf(award)}
        />
      )}
      empty={
        <EmptyState
          icon={Medal}
          title={t("stories.noAwards")}
          message={t("stories.afterRatings")}
        />
      }
    />
  );
}
