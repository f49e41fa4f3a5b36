import type { Modifier } from "./lineup";
import type { PlayerScore } from "./player-score";
import { fromTenths, roundHalfAway, toTenths } from "./points";
import type { ModifierSettings } from "./settings";

export interface ModifierTarget extends Pick<PlayerScore, "vote" | "fantaScore"> {
  /** What the target cost when the lineup was saved. */
  cost: number;
}

/** What a modifier adds on top of its target's own score. */
export function modifierEffect(
  modifier: Modifier,
  { vote, fantaScore, cost }: ModifierTarget,
  settings: ModifierSettings,
): number {
  const voted = (least: number): boolean => vote !== null && vote >= least;
  switch (modifier) {
    case "none":
      return 0;
    case "captain": {
      const extraTenths = toTenths(settings.captainMultiplier) - 10;
      return fromTenths(roundHalfAway((toTenths(fantaScore) * extraTenths) / 10));
    }
    case "gamble":
      return voted(settings.gambleVote) ? settings.gambleWin : settings.gambleLoss;
    case "underdog":
      return cost <= settings.underdogMaxCost && voted(settings.underdogVote)
        ? settings.underdogBonus
        : 0;
  }
}
