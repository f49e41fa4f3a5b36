export interface Tally {
  memberId: string;
  total: number;
  /** The best single match; 0 with none. */
  best: number;
}

/** By total, then best single match, then earlier join: `rows` must come in the order of joining. */
export function rankManagers<Row extends Tally>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => b.total - a.total || b.best - a.best);
}

/** A place that equal scores share: 50, 50 and 40 come 1st, 1st and 3rd. */
export function sharedRank(score: number, scores: readonly number[]): number {
  return 1 + scores.filter((other) => other > score).length;
}
