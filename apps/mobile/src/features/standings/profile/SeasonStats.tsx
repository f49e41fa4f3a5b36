import type { MemberStats } from "@fantamates/domain/contract/standings/schemas";
import { Section, StatGrid } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { MemberPaperwork } from "../../desk/MemberPaperwork";
import { FormChart } from "./FormChart";

export function SeasonStats({ stats }: { stats: MemberStats }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { member, rank } = stats;
  const isPlayer = !member.isStaff || stats.matchesPlayed > 0;
  const isManager = member.hasAccount || rank !== null;

  return (
    <>
      {isPlayer && (
        <Section title={t("profile.asPlayer")}>
          <StatGrid
            stats={[
              { label: t("profile.matches"), value: format.number(stats.matchesPlayed) },
              { label: t("profile.goals"), value: format.number(stats.goals) },
              { label: t("profile.assists"), value: format.number(stats.assists) },
              { label: t("profile.averageRating"), value: format.average(stats.averageRating) },
              { label: t("profile.fantasyAverage"), value: format.average(stats.playerAverage) },
              {
                label: t("profile.trainings"),
                value: `${stats.trainingsAttended}/${stats.trainingsHeld}`,
              },
            ]}
          />
          {stats.matchesPlayed > 0 && <FormChart stats={stats} />}
        </Section>
      )}
      {isManager && (
        <Section title={t("profile.asManager")}>
          <StatGrid
            stats={[
              { label: t("profile.rank"), value: rank === null ? "–" : format.ordinal(rank) },
              { label: t("profile.fantasyTotal"), value: format.points(stats.fantasyTotal) },
              { label: t("profile.fantasyAverage"), value: format.average(stats.managerAverage) },
            ]}
          />
        </Section>
      )}
      <MemberPaperwork memberId={member.id} />
    </>
  );
}
