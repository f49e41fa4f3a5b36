import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { PlayerScore } from "@fantamates/domain/rules/player-score";

type ScoreOf = (memberId: string) => PlayerScore;

const UNRATED: PlayerScore = { played: false, vote: null, bonuses: [], fantaScore: 0 };

export function scoresIn({ ratings }: MatchDetail): ScoreOf {
  const byMember = new Map(ratings.map((rating) => [rating.memberId, rating]));
  return (memberId) => byMember.get(memberId) ?? UNRATED;
}

export function bestFirst(people: readonly MatchPerson[], scoreOf: ScoreOf): MatchPerson[] {
  return [...people].sort((one, other) => {
    const [a, b] = [scoreOf(one.id), scoreOf(other.id)];
    return Number(b.played) - Number(a.played) || b.fantaScore - a.fantaScore;
  });
}
