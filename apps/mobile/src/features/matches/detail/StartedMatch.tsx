import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { GroupedList, MainAction, Segmented } from "@fantamates/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useRefresh } from "../../../data/refresh";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { StackScreen } from "../../../shell/StackScreen";
import { LineupNotes } from "../../lineups/LineupNotes";
import { RatingsNotes } from "../../ratings/RatingsNotes";
import { ScoringLink } from "../../scoring/ScoringLink";
import { MatchStories } from "../../stories/MatchStories";
import { ShareResultButton } from "../../stories/share/ShareResultButton";
import { MatchVote } from "../../votes/MatchVote";
import { matchTitle, resultText } from "../match-words";
import { type MatchTab, useMatchTab } from "./match-tabs";
import { MatchLinks } from "./MatchLinks";
import { PointsCard } from "./PointsCard";

export function StartedMatch({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const refresh = useRefresh();
  const { isAdmin } = useMembership().member;
  const [tab, setTab] = useState<MatchTab>(
    match.myLineup || match.lineupVoided ? "mine" : "everyone",
  );
  const { people, row, otherwise } = useMatchTab(match, tab);
  const isScored = match.status === "scored";

  return (
    <StackScreen
      title={matchTitle(t, match)}
      subtitle={dotted(format.day(match.startsAt), resultText(t, match))}
      action={<ShareResultButton match={match} />}
      footer={
        isAdmin &&
        !isScored && (
          <MainAction
            label={t("matches.enterRatings")}
            onPress={() => router.push(`/match/${match.id}/ratings`)}
          />
        )
      }
      scroll={false}
    >
      <GroupedList
        onRefresh={refresh}
        above={
          <>
            <PointsCard match={match} />
            <MatchVote match={match} />
            <LineupNotes match={match} saved={match.myLineup} />
            <RatingsNotes match={match} />
            <Segmented
              kind="tabs"
              label={t("matches.match")}
              value={tab}
              onChange={setTab}
              options={[
                { value: "mine", label: t("matches.tabs.mine") },
                { value: "everyone", label: t("matches.tabs.everyone") },
                {
                  value: "players",
                  label: t(isScored ? "matches.tabs.ratings" : "matches.tabs.callup"),
                },
              ]}
            />
          </>
        }
        sections={[{ key: tab, data: people }]}
        keyOf={(person) => person.id}
        renderItem={row}
        empty={otherwise}
        below={
          <>
            <MatchStories match={match} />
            <MatchLinks match={match} />
            <ScoringLink />
          </>
        }
      />
    </StackScreen>
  );
}
