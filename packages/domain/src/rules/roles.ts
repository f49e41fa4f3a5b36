export const ROLES = ["GK", "DEF", "MID", "FWD"] as const;

export type Role = (typeof ROLES)[number];
export type RoleSlots = Record<Role, number>;

export const DEFAULT_ROLE: Role = "MID";
export const DEFAULT_COST = 10;

/** Sorts from the keeper to the attack. */
export function byRole(one: { role: Role }, other: { role: Role }): number {
  return ROLES.indexOf(one.role) - ROLES.indexOf(other.role);
}
