import { ROLES, type Role } from "./roles";
import type { GameSettings } from "./settings";

export const MODIFIERS = ["none", "captain", "gamble", "underdog"] as const;
export const LINEUP_STATUSES = ["none", "saved", "locked"] as const;

export type Modifier = (typeof MODIFIERS)[number];
export type LineupStatus = (typeof LINEUP_STATUSES)[number];

export interface Lineup {
  picks: string[];
  /** In the order in which they come on. */
  reserves: string[];
  modifier: Modifier;
  modifierTarget: string | null;
}

export interface PricedPlayer {
  id: string;
  role: Role;
  cost: number;
}

/** Costs by member id. */
export type Costs = Record<string, number>;

export type LineupRules = Pick<GameSettings, "budget" | "lineupSize" | "roleSlots" | "houseRules">;

/** Slots that the same players compete for. `role` is null where any role may fill them. */
export interface SlotGroup<Player> {
  role: Role | null;
  slots: number;
  players: Player[];
}

export function slotGroups<Player extends { role: Role }>(
  players: readonly Player[],
  rules: LineupRules,
): SlotGroup<Player>[] {
  if (rules.houseRules.anyRole) {
    return [{ role: null, slots: rules.lineupSize, players: [...players] }];
  }
  return ROLES.map((role) => ({
    role,
    slots: rules.roleSlots[role],
    players: players.filter((player) => player.role === role),
  }));
}

export function totalCost(players: readonly { cost: number }[]): number {
  return players.reduce((total, player) => total + player.cost, 0);
}

/** The players whom `ids` name, in that order, at `costs` where it has one for them. */
export function playersNamed<Player extends PricedPlayer>(
  ids: readonly string[],
  players: readonly Player[],
  costs: Costs = {},
): Player[] {
  return ids.flatMap((id) => {
    const player = players.find((candidate) => candidate.id === id);
    return player ? [{ ...player, cost: costs[id] ?? player.cost }] : [];
  });
}
