import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { Badge, Button, Figure, Row } from "@fantamates/ui";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { EventDate } from "../../events/EventDate";
import { useDraftExpiry } from "../../lineups/lineup-state";
import { LineupBadge } from "../../lineups/LineupBadge";
import { matchTitle, noLineupText, placeText, resultText } from "../match-words";

function Standing({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  switch (match.status) {
    case "scheduled":
      return <LineupBadge match={match} />;
    case "locked":
      return (
        <Badge
          icon={Lock}
          label={
            match.lineupStatus === "none" ? noLineupText(t, match) : t("lineups.status.locked")
          }
        />
      );
    case "scored":
      if (match.joinedLater) return null;
      return <Figure value={format.points(match.points)} unit={t("matches.pointsUnit")} />;
    case "cancelled":
      return <Badge tone="bad" label={t("matches.cancelled.badge")} />;
  }
}

export function MatchRow({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isToRate = useMembership().member.isAdmin && match.status === "locked";
  useDraftExpiry(match);
  return (
    <Row
      leading={<EventDate startsAt={match.startsAt} />}
      title={matchTitle(t, match)}
      subtitle={
        match.status === "scored"
          ? dotted(resultText(t, match), placeText(t, format, match))
          : format.pattern(match.startsAt, "EEE HH:mm")
      }
      trailing={!isToRate && <Standing match={match} />}
      control={
        isToRate && (
          <Button
            compact
            label={t("ratings.rate")}
            onPress={() => router.push(`/match/${match.id}/ratings`)}
          />
        )
      }
      onPress={() => router.push(`/match/${match.id}`)}
    />
  );
}
