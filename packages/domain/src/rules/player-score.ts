import { fromTenths, sumPoints, toTenths } from "./points";
import type { Role } from "./roles";
import type { Scoring } from "./settings";

export const BONUS_KINDS = [
  "goal",
  "keeperGoal",
  "assist",
  "cleanSheet",
  "penaltySaved",
  "goalConceded",
  "penaltyMissed",
  "ownGoal",
  "yellow",
  "red",
] as const satisfies readonly (keyof Scoring)[];

type BonusKind = (typeof BONUS_KINDS)[number];

/** What an admin enters for one player in one match. */
export interface Performance {
  played: boolean;
  vote: number | null;
  goals: number;
  assists: number;
  yellow: boolean;
  red: boolean;
  ownGoals: number;
  /** Null when nobody entered it, which is not a clean sheet. */
  goalsConceded: number | null;
  penaltiesSaved: number;
  penaltiesMissed: number;
}

/** One line of a score's arithmetic; `points` is for all `count` of them. */
export interface Bonus {
  kind: BonusKind;
  count: number;
  points: number;
}

export interface PlayerScore {
  played: boolean;
  vote: number | null;
  bonuses: Bonus[];
  fantaScore: number;
}

export const DID_NOT_PLAY: Performance = {
  played: false,
  vote: null,
  goals: 0,
  assists: 0,
  yellow: false,
  red: false,
  ownGoals: 0,
  goalsConceded: null,
  penaltiesSaved: 0,
  penaltiesMissed: 0,
};

function countBonuses(performance: Performance, role: Role): Record<BonusKind, number> {
  const isKeeper = role === "GK";
  return {
    goal: isKeeper ? 0 : performance.goals,
    keeperGoal: isKeeper ? performance.goals : 0,
    assist: performance.assists,
    cleanSheet: Number(isKeeper && performance.goalsConceded === 0),
    penaltySaved: performance.penaltiesSaved,
    goalConceded: isKeeper ? (performance.goalsConceded ?? 0) : 0,
    penaltyMissed: performance.penaltiesMissed,
    ownGoal: performance.ownGoals,
    yellow: Number(performance.yellow),
    red: Number(performance.red),
  };
}

export function scorePlayer(performance: Performance, role: Role, scoring: Scoring): PlayerScore {
  const { played, vote } = performance;
  if (!played || vote === null) return { played: false, vote: null, bonuses: [], fantaScore: 0 };

  const counts = countBonuses(performance, role);
  const bonuses = BONUS_KINDS.filter((kind) => counts[kind] > 0 && scoring[kind] !== 0).map(
    (kind) => ({
      kind,
      count: counts[kind],
      points: fromTenths(counts[kind] * toTenths(scoring[kind])),
    }),
  );
  const fantaScore = sumPoints([vote, ...bonuses.map((bonus) => bonus.points)]);
  return { played, vote, bonuses, fantaScore };
}
