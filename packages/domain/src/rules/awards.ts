import { grouped } from "./grouped";
import { averageOf, sumPoints } from "./points";

export const AWARD_KINDS = [
  "manager",
  "player",
  "scorer",
  "assists",
  "average",
  "bestMatch",
  "favourite",
  "attendance",
] as const;

type AwardKind = (typeof AWARD_KINDS)[number];

/** Something that one member did once: a match's points, its goals, a vote won. */
export interface Feat {
  memberId: string;
  value: number;
}

interface Leaders {
  /** Everyone level at the top. */
  memberIds: string[];
  value: number;
}

export interface Award extends Leaders {
  kind: AwardKind;
}

/** What happened in a month or a season. */
export interface Period {
  matches: number;
  lineupPoints: Feat[];
  playerScores: Feat[];
  goals: Feat[];
  assists: Feat[];
}

/** Who leads once each member's feats are measured. Null unless somebody is above zero. */
function leadersBy(
  feats: readonly Feat[],
  measure: (values: number[]) => number = sumPoints,
): Leaders | null {
  const measured = [...grouped(feats, (feat) => feat.memberId)].map(([memberId, own]) => ({
    memberId,
    value: measure(own.map((feat) => feat.value)),
  }));
  const value = Math.max(0, ...measured.map((entry) => entry.value));
  const memberIds = measured
    .filter((entry) => entry.value === value)
    .map((entry) => entry.memberId);
  return value > 0 ? { memberIds, value } : null;
}

/** Who is named most often, as in votes or picks. */
export function mostNamed(memberIds: readonly string[]): Leaders | null {
  return leadersBy(memberIds.map((memberId) => ({ memberId, value: 1 })));
}

function awarded(leaders: Partial<Record<AwardKind, Leaders | null>>): Award[] {
  return AWARD_KINDS.flatMap((kind) => {
    const winners = leaders[kind];
    return winners ? [{ kind, ...winners }] : [];
  });
}

export function monthlyAwards(month: Period): Award[] {
  return awarded({ manager: leadersBy(month.lineupPoints), player: leadersBy(month.playerScores) });
}

/** `champion` is the top of the leaderboard, whose tie-breaks leave exactly one. */
export function seasonAwards(
  season: Period & { champion: Leaders | null; votesWon: Feat[]; trainings: Feat[] },
): Award[] {
  // One good afternoon is not a season: the best average takes a third of the matches.
  const regularsAverage = (scores: number[]): number =>
    scores.length * 3 >= season.matches ? (averageOf(sumPoints(scores), scores.length) ?? 0) : 0;
  return awarded({
    manager: season.champion,
    player: leadersBy(season.playerScores),
    scorer: leadersBy(season.goals),
    assists: leadersBy(season.assists),
    average: leadersBy(season.playerScores, regularsAverage),
    bestMatch: leadersBy(season.lineupPoints, (points) => Math.max(...points)),
    favourite: leadersBy(season.votesWon),
    attendance: leadersBy(season.trainings),
  });
}
