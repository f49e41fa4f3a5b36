import {
  DEFAULT_HOUSE_RULES,
  DEFAULT_MODIFIERS,
  DEFAULT_SCORING,
  type GameSettings,
} from "./settings";

export const PRESET_NAMES = ["classic", "league", "kickabout"] as const;

export type PresetName = (typeof PRESET_NAMES)[number];
type Preset = Pick<GameSettings, "scoring" | "modifiers" | "houseRules">;

const classic: Preset = {
  scoring: DEFAULT_SCORING,
  modifiers: DEFAULT_MODIFIERS,
  houseRules: DEFAULT_HOUSE_RULES,
};

export const PRESETS: Record<PresetName, Preset> = {
  classic,
  league: {
    scoring: {
      ...DEFAULT_SCORING,
      goalConceded: -1,
      cleanSheet: 1,
      penaltySaved: 3,
      penaltyMissed: -3,
    },
    modifiers: {
      ...DEFAULT_MODIFIERS,
      captainMultiplier: 1.5,
      gambleWin: 12,
      underdogBonus: 14,
      underdogMaxCost: 7,
    },
    houseRules: { ...DEFAULT_HOUSE_RULES, carryOver: true, reserves: true, movingPrices: true },
  },
  kickabout: { ...classic, houseRules: { ...DEFAULT_HOUSE_RULES, carryOver: true, anyRole: true } },
};

function sameValues(wanted: Record<string, unknown>, actual: Record<string, unknown>): boolean {
  return Object.keys(wanted).every((key) => wanted[key] === actual[key]);
}

/** The preset that these settings equal, or null for a team's own mix. */
export function presetOf({ scoring, modifiers, houseRules }: Preset): PresetName | null {
  const matches = (preset: Preset): boolean =>
    sameValues(preset.scoring, scoring) &&
    sameValues(preset.modifiers, modifiers) &&
    sameValues(preset.houseRules, houseRules);
  return PRESET_NAMES.find((name) => matches(PRESETS[name])) ?? null;
}
