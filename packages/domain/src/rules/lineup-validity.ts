import {
  playersNamed,
  slotGroups,
  totalCost,
  type Lineup,
  type LineupRules,
  type PricedPlayer,
} from "./lineup";
import type { Role } from "./roles";

export type LineupProblem =
  | { kind: "repeated" }
  | { kind: "unavailable"; memberIds: string[] }
  | { kind: "size"; picked: number; needed: number }
  | { kind: "slots"; role: Role; picked: number; needed: number }
  | { kind: "budget"; over: number }
  | { kind: "target" }
  | { kind: "reserves" };

/** Where these picks miss the size, the slots or the budget. */
export function shapeProblems(picks: readonly PricedPlayer[], rules: LineupRules): LineupProblem[] {
  const problems: LineupProblem[] = [];
  if (picks.length !== rules.lineupSize) {
    problems.push({ kind: "size", picked: picks.length, needed: rules.lineupSize });
  }
  for (const { role, slots, players } of slotGroups(picks, rules)) {
    if (role && players.length !== slots) {
      problems.push({ kind: "slots", role, picked: players.length, needed: slots });
    }
  }
  const over = totalCost(picks) - rules.budget;
  if (over > 0) problems.push({ kind: "budget", over });
  return problems;
}

/** Everything that keeps a lineup from being saved. `pickable` is the active roster, less staff. */
export function lineupProblems(
  { picks, reserves, modifier, modifierTarget }: Lineup,
  pickable: readonly PricedPlayer[],
  rules: LineupRules,
): LineupProblem[] {
  const problems: LineupProblem[] = [];
  const named = [...picks, ...reserves];
  if (new Set(named).size < named.length) problems.push({ kind: "repeated" });

  const memberIds = named.filter((id) => !pickable.some((player) => player.id === id));
  if (memberIds.length > 0) problems.push({ kind: "unavailable", memberIds });

  problems.push(...shapeProblems(playersNamed(picks, pickable), rules));
  if (modifier !== "none" && !picks.some((id) => id === modifierTarget)) {
    problems.push({ kind: "target" });
  }
  if (reserves.length > 0 && !rules.houseRules.reserves) problems.push({ kind: "reserves" });
  return problems;
}
