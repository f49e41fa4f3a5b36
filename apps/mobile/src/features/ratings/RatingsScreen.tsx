import { EmptyState, useIsCramped } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { dotted } from "../../i18n/phrases";
import { QueryScreen } from "../../shell/QueryScreen";
import { StackScreen } from "../../shell/StackScreen";
import { useMatchStatus } from "../matches/match-status";
import { matchTitle } from "../matches/match-words";
import { PublishAction } from "./PublishAction";
import type { RatingsSheet } from "./ratings-draft";
import { ConflictChoice, RatingsConflict } from "./RatingsConflict";
import { RatingsList } from "./RatingsList";
import { RatingsNotes } from "./RatingsNotes";
import { RatingsProgress } from "./RatingsProgress";
import { ResultCard } from "./ResultCard";
import { SheetActions } from "./SheetActions";
import { useRatingsEntry } from "./use-ratings-entry";

function LoadedRatings({ sheet }: { sheet: RatingsSheet }): ReactNode {
  const { t } = useTranslation();
  const { match } = sheet;
  const status = useMatchStatus(match);
  const entry = useRatingsEntry(sheet);
  const isCramped = useIsCramped();
  // Said from the start, so that the first tap does not move the page under the thumb.
  const isDraft = entry.hasChanges || status === "locked";
  const frame = {
    title: t("ratings.title"),
    subtitle: dotted(matchTitle(t, match), isDraft && t("ratings.draftKept")),
    backTo: `/match/${match.id}`,
  };

  if (status === "scheduled" || status === "cancelled") {
    return (
      <StackScreen {...frame}>
        <EmptyState
          icon={Clock}
          tone="neutral"
          title={t(`ratings.${status}.title`)}
          message={t(`ratings.${status}.message`)}
        />
      </StackScreen>
    );
  }
  if (entry.isOvertaken) {
    return (
      <StackScreen {...frame} footer={<ConflictChoice entry={entry} />}>
        <RatingsConflict entry={entry} />
      </StackScreen>
    );
  }

  const progress = <RatingsProgress entry={entry} />;
  return (
    <StackScreen
      {...frame}
      top={!isCramped && progress}
      footer={<PublishAction entry={entry} />}
      scroll={false}
    >
      <RatingsList
        entry={entry}
        above={
          <>
            <RatingsNotes match={match} />
            {isCramped && progress}
            <ResultCard entry={entry} />
          </>
        }
        below={<SheetActions entry={entry} />}
      />
    </StackScreen>
  );
}

export function RatingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return (
    <QueryScreen title={t("ratings.title")} query={useTeamQuery("getRatingsSheet", { matchId })}>
      {(sheet) => <LoadedRatings sheet={sheet} />}
    </QueryScreen>
  );
}
