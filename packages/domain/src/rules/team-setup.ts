import { type LineupRules, type PricedPlayer, slotGroups, totalCost } from "./lineup";
import { lineupObstacles, type Obstacle } from "./playability";
import { DEFAULT_COST, ROLES, type RoleSlots } from "./roles";

export interface SetupStep {
  name: "players" | "roles" | "prices" | "match";
  done: boolean;
  /** What this step has to fix before a valid lineup exists. */
  obstacles: Obstacle[];
}

interface Progress {
  players: readonly PricedPlayer[];
  hasMatch: boolean;
}

/** The way from a new team to a playable game. */
export function setupSteps(
  { players, hasMatch }: Progress,
  team: LineupRules & { settingsLocked: boolean },
): SetupStep[] {
  const all = lineupObstacles(players, team);
  const step = (name: SetupStep["name"], kind: Obstacle["kind"], tried = true): SetupStep => {
    const obstacles = all.filter((obstacle) => obstacle.kind === kind);
    return { name, obstacles, done: tried && obstacles.length === 0 };
  };
  // At the default cost a small format is playable, but its budget never forces a choice.
  const isPriced = team.settingsLocked || players.some(({ cost }) => cost !== DEFAULT_COST);
  return [
    step("players", "players"),
    step("roles", "role"),
    step("prices", "budget", isPriced),
    { name: "match", obstacles: [], done: hasMatch },
  ];
}

export function slotTotal(slots: RoleSlots): number {
  return ROLES.reduce((total, role) => total + slots[role], 0);
}

export function dearestLineupCost(pickable: readonly PricedPlayer[], rules: LineupRules): number {
  const dearestFirst = [...pickable].sort((a, b) => b.cost - a.cost);
  return totalCost(
    slotGroups(dearestFirst, rules).flatMap(({ slots, players }) => players.slice(0, slots)),
  );
}
