import { type Modifier, MODIFIERS } from "@fantamates/domain/rules/lineup";
import type { ModifierTarget } from "@fantamates/domain/rules/modifiers";
import type { ModifierSettings } from "@fantamates/domain/rules/settings";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

export type ActiveModifier = Exclude<Modifier, "none">;

export const ACTIVE_MODIFIERS = MODIFIERS.filter((modifier) => modifier !== "none");

export interface NamedTarget extends ModifierTarget {
  name: string;
}

interface ModifierWords {
  /** What a modifier does: in general, or for the pick who carries it. */
  rule: (modifier: ActiveModifier, name?: string) => string;
  /** Why it gave what it gave. */
  outcome: (modifier: ActiveModifier, target: NamedTarget) => string;
}

export function useModifierWords(settings: ModifierSettings): ModifierWords {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = {
    times: format.number(settings.captainMultiplier),
    gambleVote: format.number(settings.gambleVote),
    win: format.signed(settings.gambleWin),
    loss: format.signed(settings.gambleLoss),
    underdogVote: format.number(settings.underdogVote),
    maxCost: settings.underdogMaxCost,
    bonus: format.signed(settings.underdogBonus),
  };

  return {
    rule: (modifier, name) =>
      t(`scoring.${name ? "ruleFor" : "rule"}.${modifier}`, { ...figures, name }),
    outcome: (modifier, { name, vote, cost }) =>
      vote === null
        ? t("scoring.outcome.absent", { name })
        : t(`scoring.outcome.${modifier}`, { ...figures, name, cost, vote: format.number(vote) }),
  };
}
