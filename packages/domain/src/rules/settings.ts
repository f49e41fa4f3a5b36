import type { RoleSlots } from "./roles";

export const FORMATS = [5, 7, 11] as const;
export type Format = (typeof FORMATS)[number];

export const DEFAULT_SCORING = {
  goal: 3,
  keeperGoal: 4,
  assist: 1,
  yellow: -0.5,
  red: -1,
  ownGoal: -2,
  goalConceded: 0,
  cleanSheet: 0,
  penaltySaved: 0,
  penaltyMissed: 0,
};

export const DEFAULT_MODIFIERS = {
  captainMultiplier: 2,
  gambleVote: 7,
  gambleWin: 5,
  gambleLoss: -3,
  underdogVote: 6.5,
  underdogMaxCost: 5,
  underdogBonus: 3,
};

export const DEFAULT_HOUSE_RULES = {
  carryOver: false,
  reserves: false,
  movingPrices: false,
  anyRole: false,
};

export type Scoring = typeof DEFAULT_SCORING;
export type ModifierSettings = typeof DEFAULT_MODIFIERS;
export type HouseRules = typeof DEFAULT_HOUSE_RULES;

/** Everything a match is scored by. A copy is frozen with each match at kickoff. */
export interface GameSettings {
  budget: number;
  lineupSize: number;
  roleSlots: RoleSlots;
  scoring: Scoring;
  modifiers: ModifierSettings;
  houseRules: HouseRules;
}

const SLOTS_BY_FORMAT: Record<Format, RoleSlots> = {
  5: { GK: 1, DEF: 1, MID: 2, FWD: 1 },
  7: { GK: 1, DEF: 2, MID: 3, FWD: 1 },
  11: { GK: 1, DEF: 4, MID: 4, FWD: 2 },
};

export function defaultSettings(format: Format): GameSettings {
  return {
    budget: 100,
    lineupSize: format,
    roleSlots: SLOTS_BY_FORMAT[format],
    scoring: DEFAULT_SCORING,
    modifiers: DEFAULT_MODIFIERS,
    houseRules: DEFAULT_HOUSE_RULES,
  };
}
