import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { RowGroup } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useMembership } from "../../../data/membership";
import { ReasonRow } from "../../availability/ReasonRow";
import { useAnswer } from "../../availability/use-answer";

export function OwnReason({ match }: { match: MatchDetail }): ReactNode {
  const { id } = useMembership().member;
  const { answer, reason = null } = useAnswer(match, { id, answer: match.answer }).body ?? match;
  if (answer !== "out") return null;
  return (
    <RowGroup>
      <ReasonRow event={match} me={{ id, answer, reason }} />
    </RowGroup>
  );
}
