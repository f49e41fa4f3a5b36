import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { QueryScreen } from "../../../shell/QueryScreen";
import { useMatchStatus } from "../match-status";
import { StartedMatch } from "./StartedMatch";
import { UnplayedMatch } from "./UnplayedMatch";

function LoadedMatch({ stored }: { stored: MatchDetail }): ReactNode {
  const match = { ...stored, status: useMatchStatus(stored) };
  const hasStarted = match.status === "locked" || match.status === "scored";
  return hasStarted ? <StartedMatch match={match} /> : <UnplayedMatch match={match} />;
}

export function MatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return (
    <QueryScreen title={t("matches.match")} query={useTeamQuery("getMatch", { matchId })}>
      {(match) => <LoadedMatch stored={match} />}
    </QueryScreen>
  );
}
