import { knapsackSteps } from "./knapsack";
import { LIMITS } from "./limits";
import { slotGroups, totalCost, type Costs, type LineupRules, type SlotGroup } from "./lineup";
import type { Role } from "./roles";

export const STARS = { min: 1, max: 5, unrated: 3 } as const;

const BASE_COST = 4;
const WIDEST_SPREAD = 46;
const BEST_LINEUP_SHARE_OF_BUDGET = 1.2;
const LEAST_AFFORDABLE_SHARE = 0.25;

export interface PlayerToPrice {
  id: string;
  role: Role;
  /** Their fantasy average; null with no history, when `stars` speaks for them. */
  average: number | null;
  stars?: number;
}

interface Graded {
  id: string;
  role: Role;
  /** From 0 to 1. */
  quality: number;
}

function grade(players: readonly PlayerToPrice[]): Graded[] {
  const averages = players.flatMap((player) => player.average ?? []);
  const qualityOf = ({ average, stars = STARS.unrated }: PlayerToPrice): number => {
    if (average === null) return (stars - STARS.min) / (STARS.max - STARS.min);
    if (averages.length === 1) return 0.5;
    const below = averages.filter((other) => other < average).length;
    const level = averages.filter((other) => other === average).length - 1;
    return (below + level / 2) / (averages.length - 1);
  };
  return players.map((player) => ({
    id: player.id,
    role: player.role,
    quality: qualityOf(player),
  }));
}

const priceAt = (lowest: number, spread: number, { quality }: Graded): number =>
  Math.round(lowest + spread * quality);

/** Under the usual base only where the budget would buy no lineup at that. */
function lowestPrice({ budget, lineupSize }: LineupRules): number {
  return Math.max(LIMITS.cost.min, Math.min(BASE_COST, Math.floor(budget / lineupSize)));
}

/** Counts lineups by what they cost, without listing them. The last cell holds all over budget. */
function affordableShare(groups: readonly SlotGroup<{ cost: number }>[], budget: number): number {
  const over = budget + 1;
  let lineups: Float64Array = new Float64Array(over + 1).fill(1, 0, 1);
  for (const { slots, players } of groups) {
    const { steps, full } = knapsackSteps(lineups, slots, () => new Float64Array(over + 1));
    for (const { cost } of players) {
      for (const [smaller, larger] of steps) {
        for (let spent = 0; spent <= over; spent++) {
          const total = Math.min(spent + cost, over);
          larger[total] = (larger[total] ?? 0) + (smaller[spent] ?? 0);
        }
      }
    }
    lineups = full;
  }
  const all = lineups.reduce((sum, count) => sum + count, 0);
  return all === 0 ? 0 : 1 - (lineups[over] ?? 0) / all;
}

function chooseSpread(
  groups: readonly SlotGroup<Graded>[],
  lowest: number,
  budget: number,
): number {
  const pricedAt = (spread: number): SlotGroup<{ cost: number }>[] =>
    groups.map((group) => ({
      ...group,
      players: group.players.map((player) => ({ cost: priceAt(lowest, spread, player) })),
    }));
  const bestLineupCost = (spread: number): number =>
    totalCost(pricedAt(spread).flatMap(({ slots, players }) => players.slice(0, slots)));

  let spread = 0;
  while (spread < WIDEST_SPREAD && bestLineupCost(spread) < budget * BEST_LINEUP_SHARE_OF_BUDGET) {
    spread++;
  }
  // Fewer lineups are affordable as the spread grows, so stepping back finds where to have stopped.
  while (spread > 0 && affordableShare(pricedAt(spread), budget) < LEAST_AFFORDABLE_SHARE) spread--;
  return spread;
}

/** Prices at which the budget bites: the best lineup is out of reach, and many others are not. */
export function suggestPrices(players: readonly PlayerToPrice[], rules: LineupRules): Costs {
  const bestFirst = grade(players).sort((a, b) => b.quality - a.quality);
  const bySlot = slotGroups(bestFirst, rules);
  // An admin may set prices before roles, when no slot but midfield can be filled yet.
  const groups = bySlot.every((group) => group.players.length >= group.slots)
    ? bySlot
    : [{ role: null, slots: rules.lineupSize, players: bestFirst }];
  const lowest = lowestPrice(rules);
  const spread = chooseSpread(groups, lowest, rules.budget);
  return Object.fromEntries(
    bestFirst.map((player) => [player.id, priceAt(lowest, spread, player)]),
  );
}

/** Prices for those who joined after the rest were fixed: each stands as high among them as in quality. */
export function suggestLatePrices(
  players: readonly (PlayerToPrice & { cost: number; costLocked: boolean })[],
): Costs {
  const fixed = players.filter(({ costLocked }) => costLocked).sort((a, b) => a.cost - b.cost);
  const newcomers = grade(players).filter(({ id }) => !fixed.some((player) => player.id === id));
  return Object.fromEntries(
    newcomers.map(({ id, quality }) => [
      id,
      fixed[Math.round(quality * (fixed.length - 1))]?.cost ?? BASE_COST,
    ]),
  );
}
