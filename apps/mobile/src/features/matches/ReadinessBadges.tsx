import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { Wrap } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useMembership } from "../../data/membership";
import { CallupBadge } from "../events/CallupBadge";
import { LineupBadge } from "../lineups/LineupBadge";

export function ReadinessBadges({ match }: { match: MatchSummary }): ReactNode {
  const { isStaff } = useMembership().member;
  return (
    <Wrap>
      {!isStaff && <CallupBadge calledUp={match.calledUp} />}
      <LineupBadge match={match} />
    </Wrap>
  );
}
