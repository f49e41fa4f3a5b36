import type { GameSettings } from "@fantamates/domain/rules/settings";

import type { Database } from "../db/tables";

/** Selects a team row as `GameSettings`. */
export const SETTINGS_COLUMNS = [
  "budget",
  "lineup_size as lineupSize",
  "role_slots as roleSlots",
  "scoring",
  "modifiers",
  "house_rules as houseRules",
] as const;

export interface LockedTeam extends GameSettings {
  id: string;
  name: string;
  seasonId: string;
  timeZone: string;
  currency: string;
}

/** An open transaction that holds one team's lock, with every match past kickoff settled. */
export interface TeamWrite {
  db: Database;
  /** As it stood when the lock was taken. */
  team: LockedTeam;
  /** The database's clock, read after the lock was taken. */
  now: Date;
  /** The member making the change; null for a job, or for someone who is not a member yet. */
  actorId: string | null;
}
