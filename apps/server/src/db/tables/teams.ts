import type { RoleSlots, Role } from "@fantamates/domain/rules/roles";
import type {
  Format,
  Scoring,
  ModifierSettings,
  HouseRules,
} from "@fantamates/domain/rules/settings";
import type { Generated } from "kysely";

export interface TeamsTables {
  teams: {
    id: Generated<string>;
    name: string;
    format: Format;
    season_id: string;
    invite_code: string;
    time_zone: string;
    currency: Generated<string>;
    lineup_size: number;
    budget: number;
    role_slots: RoleSlots;
    scoring: Scoring;
    modifiers: ModifierSettings;
    house_rules: HouseRules;
    /** Rises each time the team's lock is taken. */
    revision: Generated<number>;
    created_at: Generated<Date>;
  };
  seasons: {
    id: Generated<string>;
    team_id: string;
    label: string;
    started_at: Generated<Date>;
    window_opened_at: Date | null;
  };
  memberships: {
    id: Generated<string>;
    team_id: string;
    user_id: string | null;
    name: string;
    avatar_url: string | null;
    role: Role;
    cost: number;
    is_admin: Generated<boolean>;
    is_staff: Generated<boolean>;
    active: Generated<boolean>;
    removed: Generated<boolean>;
    joined_at: Generated<Date>;
    /** The spans of time since then in which they had left or been removed: a `tstzmultirange`. */
    away: Generated<string>;
  };
  deleted_ids: { id: string };
}
