import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { QueryScreen } from "../../../shell/QueryScreen";
import { useMatchStatus } from "../../matches/match-status";
import { ClosedBuilder } from "./ClosedBuilder";
import { LineupConflict } from "./LineupConflict";
import { OpenBuilder } from "./OpenBuilder";
import { type BuilderData, useBuilder } from "./use-builder";

function LoadedBuilder({ data }: { data: BuilderData }): ReactNode {
  const status = useMatchStatus(data.match);
  const builder = useBuilder({ ...data, match: { ...data.match, status } });
  if (status !== "scheduled") return <ClosedBuilder builder={builder} />;
  if (builder.rival) return <LineupConflict builder={builder} rival={builder.rival} />;
  return <OpenBuilder builder={builder} />;
}

export function BuilderScreen(): ReactNode {
  const { t } = useTranslation();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return (
    <QueryScreen title={t("lineups.title")} query={useTeamQuery("getLineupBuilder", { matchId })}>
      {(data) => <LoadedBuilder data={data} />}
    </QueryScreen>
  );
}
