import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { type Action, EmptyState, GroupedList } from "@fantamates/ui";
import Shirt from "lucide-react-native/icons/shirt";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../../data/refresh";
import { useHasPassed, useServerClock } from "../../../data/server-time";
import { useViewedSeason } from "../../../state/team-choice";
import { UnconfirmedAddressBanner } from "../../accounts/UnconfirmedAddressBanner";
import { ClaimPrompt } from "../../claims/ClaimPrompt";
import { ClaimsWaiting } from "../../claims/ClaimsWaiting";
import { PermissionBanner } from "../../notifications/PermissionBanner";
import { LastSeason } from "../../seasons/LastSeason";
import { GetReadyCard } from "../../teams/get-ready/GetReadyCard";
import { OwnAvailability } from "../OwnAvailability";
import { groupMatches } from "./group-matches";
import { MatchRow } from "./MatchRow";
import { NextMatchCard } from "./NextMatchCard";

interface MatchListProps {
  matches: MatchSummary[];
  addMatch: Action | undefined;
}

// A whole season of fixtures would push the latest result off the screen.
const UPCOMING_AT_FIRST = 2;

export function MatchList({ matches, addMatch }: MatchListProps): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const isCurrentSeason = useViewedSeason().season === null;
  const now = useServerClock()();
  const [showsAll, setShowsAll] = useState(false);
  const { next, waiting, upcoming, played } = groupMatches(matches, now);
  useHasPassed(next?.startsAt ?? now);

  const toggle = {
    label: showsAll ? t("matches.showFewer") : t("matches.showAll", { total: upcoming.length }),
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <GroupedList
      onRefresh={refresh}
      above={
        <>
          {isCurrentSeason && <GetReadyCard />}
          {next && <NextMatchCard match={next} />}
          {next && <OwnAvailability match={next} />}
          {isCurrentSeason && <ClaimPrompt />}
          {isCurrentSeason && <ClaimsWaiting />}
          {next && <UnconfirmedAddressBanner />}
          {next && <PermissionBanner />}
          {played.length === 0 && <LastSeason />}
          {matches.length === 0 && (
            <EmptyState
              icon={Shirt}
              title={t("matches.empty.title")}
              message={t(addMatch ? "matches.empty.admin" : "matches.empty.member")}
              action={addMatch}
            />
          )}
        </>
      }
      sections={[
        { key: "waiting", title: t("matches.waiting"), data: waiting },
        {
          key: "upcoming",
          title: t("matches.upcoming"),
          action: upcoming.length > UPCOMING_AT_FIRST ? toggle : undefined,
          data: showsAll ? upcoming : upcoming.slice(0, UPCOMING_AT_FIRST),
        },
        { key: "played", title: t("matches.played"), data: played },
      ]}
      keyOf={(match) => match.id}
      renderItem={(match) => <MatchRow match={match} />}
    />
  );
}
