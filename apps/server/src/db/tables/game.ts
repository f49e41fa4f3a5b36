import type { Generated } from "kysely";

export interface GameTables {
  lineups: {
    id: Generated<string>;
    event_id: string;
    membership_id: string;
    picks: string[];
    modifier: string;
    modifier_target: string | null;
    total_cost: number;
    version: number;
    saved_at: Date;
    points: string | null;
  };
  ratings: {
    event_id: string;
    membership_id: string;
    played: boolean;
    vote: string | null;
    goals: number;
    assists: number;
    yellow: boolean;
    red: boolean;
    own_goals: number;
    fanta_score: string;
  };
}
