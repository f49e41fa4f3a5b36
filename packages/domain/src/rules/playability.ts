import { slotGroups, totalCost, type LineupRules, type PricedPlayer } from "./lineup";
import type { Role } from "./roles";

export type Obstacle =
  | { kind: "players"; available: number; needed: number }
  | { kind: "role"; role: Role; available: number; needed: number }
  | { kind: "budget"; cheapest: number; budget: number };

function cheapestCost(players: readonly PricedPlayer[], count: number): number {
  return totalCost([...players].sort((a, b) => a.cost - b.cost).slice(0, count));
}

/** Why no valid lineup exists; empty when one does. */
export function lineupObstacles(pickable: readonly PricedPlayer[], rules: LineupRules): Obstacle[] {
  const obstacles: Obstacle[] = [];
  if (pickable.length < rules.lineupSize) {
    obstacles.push({ kind: "players", available: pickable.length, needed: rules.lineupSize });
  }

  let cheapestInSlots = 0;
  for (const { role, slots, players } of slotGroups(pickable, rules)) {
    cheapestInSlots += cheapestCost(players, slots);
    if (role && players.length < slots) {
      obstacles.push({ kind: "role", role, available: players.length, needed: slots });
    }
  }

  // While roles are missing, the cheapest players of any role already show prices that are too high.
  const cheapest = Math.max(cheapestInSlots, cheapestCost(pickable, rules.lineupSize));
  if (cheapest > rules.budget) obstacles.push({ kind: "budget", cheapest, budget: rules.budget });
  return obstacles;
}
