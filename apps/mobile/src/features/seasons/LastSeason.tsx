import { RowGroup, Section } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { useViewedSeason } from "../../state/team-choice";
import { SeasonRow } from "./SeasonRow";

/** The champion and the way to the final table, for screens that a new season has emptied. */
export function LastSeason(): ReactNode {
  const { t } = useTranslation();
  const isCurrentSeason = useViewedSeason().season === null;
  const last = useTeamQuery("listSeasons").data?.seasons.find(({ isCurrent }) => !isCurrent);
  if (!isCurrentSeason || !last?.champion) return null;
  return (
    <Section title={t("seasons.last")}>
      <RowGroup>
        <SeasonRow season={last} />
      </RowGroup>
    </Section>
  );
}
