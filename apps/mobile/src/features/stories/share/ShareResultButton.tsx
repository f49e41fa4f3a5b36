import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamQuery } from "../../../data/team-queries";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { peopleNamed } from "../../lineups/people";
import { matchTitle, resultText } from "../../matches/match-words";
import { useHolderNames } from "../holders";
import { SharePosterButton } from "./SharePosterButton";

const TOP_MANAGERS = 5;

export function ShareResultButton({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const holderNames = useHolderNames();
  const { team } = useMembership();
  const voted = useTeamQuery("getMatchStories", { matchId: match.id }).data?.vote.winners;
  if (match.status !== "scored") return null;

  const namesOf = (ids: string[]): string => holderNames(peopleNamed(ids, match.people));
  const played = match.ratings.filter((rating) => rating.played);
  const topScore = Math.max(...played.map((rating) => rating.fantaScore));
  const topIds = played
    .filter((rating) => rating.fantaScore === topScore)
    .map(({ memberId }) => memberId);
  const honours = [
    voted && { honour: t("votes.title"), holder: namesOf(voted.memberIds) },
    topIds.length > 0 && {
      honour: t("stories.share.topScore"),
      holder: dotted(namesOf(topIds), format.points(topScore)),
    },
  ];

  return (
    <SharePosterButton
      label={t("stories.share.result")}
      overline={team.name}
      title={matchTitle(t, match)}
      subtitle={dotted(resultText(t, match), format.date(match.startsAt))}
      honours={honours.flatMap((honour) => honour || [])}
      places={match.managers
        .slice(0, TOP_MANAGERS)
        .map(({ memberId, ...place }) => ({ ...place, id: memberId, name: namesOf([memberId]) }))}
    />
  );
}
