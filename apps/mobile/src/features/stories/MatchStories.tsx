import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { RowGroup, Section } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { peopleNamed } from "../lineups/people";
import { BestLineupRow } from "./BestLineupRow";
import { HonourRow } from "./HonourRow";

/** An aside to a match that has kicked off: it takes no room until it has something to tell. */
export function MatchStories({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { vote, mostPicked, bestLineup } =
    useTeamQuery("getMatchStories", { matchId: match.id }).data ?? {};
  if (!vote?.winners && !mostPicked && !bestLineup) return null;

  return (
    <Section title={t("stories.highlights")}>
      <RowGroup>
        {vote?.winners && (
          <HonourRow
            honour={t("votes.title")}
            holders={peopleNamed(vote.winners.memberIds, match.people)}
            value={`${vote.winners.value}/${vote.votesCast}`}
            unit={t("votes.unit")}
          />
        )}
        {mostPicked && (
          <HonourRow
            honour={t("stories.mostPicked")}
            holders={peopleNamed(mostPicked.memberIds, match.people)}
            value={`${mostPicked.value}/${match.managers.length}`}
            unit={t("stories.units.lineups")}
          />
        )}
        {bestLineup && <BestLineupRow match={match} best={bestLineup} />}
      </RowGroup>
    </Section>
  );
}
