import { useCallback } from "react";
import { useStore } from "zustand";

import { useMembership } from "../data/membership";
import type { ViewedSeason } from "./account";
import { useAccount } from "./runtime";

export function useChooseTeam(): (teamId: string) => void {
  const { chosenTeam } = useAccount();
  return useCallback((teamId) => chosenTeam.setState({ teamId }), [chosenTeam]);
}

interface SeasonView {
  /** Null for the current season. */
  season: ViewedSeason | null;
  /** For the reads that take a season. */
  query: { seasonId: string | undefined };
  view: (season: ViewedSeason | null) => void;
}

export function useViewedSeason(): SeasonView {
  const { viewedSeasons } = useAccount();
  const { team } = useMembership();
  const viewed = useStore(viewedSeasons, (seasons) => seasons[team.id]);
  const season = viewed && viewed.id !== team.seasonId ? viewed : null;
  return {
    season,
    query: { seasonId: season?.id },
    view: (next) => viewedSeasons.setState({ [team.id]: next }),
  };
}
