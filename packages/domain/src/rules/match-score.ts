import type { Costs, Lineup, PricedPlayer } from "./lineup";
import { scoreLineup, type LineupScore } from "./lineup-score";
import { DID_NOT_PLAY, scorePlayer, type Performance, type PlayerScore } from "./player-score";
import { sharedRank } from "./ranking";
import type { GameSettings } from "./settings";

export interface MatchScores {
  ratings: { memberId: string; performance: Performance; score: PlayerScore }[];
  lineups: (LineupScore & { id: string; rank: number })[];
}

/** Anyone among `players` who has no rating did not play. */
export function scoreMatch(
  ratings: readonly (Performance & { memberId: string })[],
  lineups: readonly (Lineup & { id: string; savedCosts: Costs })[],
  players: readonly PricedPlayer[],
  settings: GameSettings,
): MatchScores {
  const entered = new Map(ratings.map((rating) => [rating.memberId, rating]));
  const scoredRatings: MatchScores["ratings"] = [];
  const rated = players.map(({ id, role, cost }) => {
    const rating = entered.get(id);
    const performance = rating?.played ? rating : DID_NOT_PLAY;
    const score = scorePlayer(performance, role, settings.scoring);
    if (rating) scoredRatings.push({ memberId: id, performance, score });
    return { id, role, cost, ...score };
  });

  const byId = new Map(rated.map((player) => [player.id, player]));
  const scored = lineups.map((lineup) => {
    const named = [...lineup.picks, ...lineup.reserves].flatMap((id) => byId.get(id) ?? []);
    return { id: lineup.id, ...scoreLineup(lineup, named, settings) };
  });
  const allPoints = scored.map((lineup) => lineup.points);
  return {
    ratings: scoredRatings,
    lineups: scored.map((lineup) => ({ ...lineup, rank: sharedRank(lineup.points, allPoints) })),
  };
}
