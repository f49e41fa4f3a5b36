import type { LineupRules } from "@fantamates/domain/rules/lineup";
import { type Role, ROLES } from "@fantamates/domain/rules/roles";

interface PitchRow<Player> {
  role: Role;
  players: Player[];
  emptySlots: number;
}

/** Where picks stand, from the attack down. Without rules there are no slots left to show. */
export function pitchRows<Player extends { role: Role }>(
  picks: readonly Player[],
  rules?: LineupRules,
): PitchRow<Player>[] {
  const rows = ROLES.map((role) => ({
    role,
    players: picks.filter((pick) => pick.role === role),
    slots: rules?.roleSlots[role] ?? 0,
  })).reverse();

  if (rules?.houseRules.anyRole) {
    // The team's shape holds: whoever finds their own line full takes a free slot in another.
    for (const from of rows) {
      for (const to of rows) {
        const moving = Math.min(from.players.length - from.slots, to.slots - to.players.length);
        if (moving > 0) to.players.push(...from.players.splice(from.slots, moving));
      }
    }
  }
  return rows.map(({ role, players, slots }) => ({
    role,
    players,
    emptySlots: Math.max(0, slots - players.length),
  }));
}
