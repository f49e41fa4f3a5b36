import type { MatchResult } from "@fantamates/domain/contract/matches/match";
import type { Costs, Modifier } from "@fantamates/domain/rules/lineup";
import type { Substitution } from "@fantamates/domain/rules/lineup-score";
import type { Bonus } from "@fantamates/domain/rules/player-score";
import type { Role } from "@fantamates/domain/rules/roles";
import type { GameSettings } from "@fantamates/domain/rules/settings";
import type { Generated } from "kysely";

export interface GameTables {
  lineups: {
    id: Generated<string>;
    event_id: string;
    membership_id: string;
    picks: string[];
    reserves: string[];
    modifier: Modifier;
    modifier_target: string | null;
    /** Of the picks and then the reserves, in their order. */
    saved_costs: number[];
    new_costs: Generated<Costs>;
    total_cost: number;
    version: number;
    saved_at: Date;
    needs_resave: Generated<boolean>;
    /** When a change first made it miss the size, the slots or the budget. */
    broken_at: Date | null;
    carried_over: Generated<boolean>;
    /** False if set aside at kickoff. A manager has at most one lineup that counts in a match. */
    counts: Generated<boolean>;
    substitutions: Generated<Substitution[]>;
    modifier_effect: string | null;
    points: string | null;
    rank: number | null;
  };
  /** A match has one from kickoff on, with the settings that it is scored by. */
  match_sheets: {
    event_id: string;
    /** 0 until ratings are published. */
    ratings_version: Generated<number>;
    manager_count: Generated<number>;
    result: MatchResult | null;
    settings: GameSettings;
  };
  /** The roster as it stood at kickoff, and anyone else as they stood when first rated. */
  match_players: {
    event_id: string;
    membership_id: string;
    role: Role;
    cost: number;
    pickable: boolean;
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
    goals_conceded: number | null;
    penalties_saved: Generated<number>;
    penalties_missed: Generated<number>;
    bonuses: Generated<Bonus[]>;
    fanta_score: string;
  };
  accepted_saves: {
    event_id: string;
    membership_id: string;
    kind: "lineup" | "ratings";
    save_id: string;
    reply: object;
  };
  standings: {
    season_id: string;
    membership_id: string;
    team_matches: number;
    matches: number;
    total: string;
    best: string;
    /** Without the latest scored match, for rank movement. */
    previous_total: string;
    previous_best: string;
    matches_played: number;
    goals: number;
    assists: number;
    vote_total: string;
    score_total: string;
    form: string | null;
    /** By how many scored matches ago, from 1. */
    recent_scores: Record<number, number> | null;
  };
  /** Locked matches go on naming a joiner after a claim has made them a roster player. */
  member_merges: {
    merged_id: string;
    kept_id: string;
  };
  match_votes: {
    event_id: string;
    voter_id: string;
    candidate_id: string;
  };
}
