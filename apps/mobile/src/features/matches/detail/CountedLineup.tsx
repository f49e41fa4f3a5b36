import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { ReactNode } from "react";

import { CarriedOverNote } from "../../lineups/CarriedOverNote";
import { LineupSummary } from "../../lineups/LineupSummary";
import { ScoredLineup } from "./ScoredLineup";

export function CountedLineup({
  match,
  lineup,
}: {
  match: MatchDetail;
  lineup: SavedLineup;
}): ReactNode {
  return (
    <>
      {lineup.carriedOver && <CarriedOverNote />}
      {match.status === "scored" ? (
        <ScoredLineup match={match} lineup={lineup} />
      ) : (
        <LineupSummary lineup={lineup} people={match.people} modifiers={match.modifiers} />
      )}
    </>
  );
}
