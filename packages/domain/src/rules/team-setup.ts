import { ROLES, type RoleSlots } from "./roles";

export function slotTotal(slots: RoleSlots): number {
  return ROLES.reduce((total, role) => total + slots[role], 0);
}
