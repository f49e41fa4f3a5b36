import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import type { ModifierSettings } from "@fantamates/domain/rules/settings";
import { useTranslation } from "react-i18next";

import { type ActiveModifier, useModifierWords } from "../../scoring/modifier-words";
import { shortName } from "../people";

/** What a modifier would do on one player, in a line. */
export function useModifierLine(
  settings: ModifierSettings,
): (modifier: ActiveModifier, player: BuilderPlayer) => string {
  const { t } = useTranslation();
  const words = useModifierWords(settings);
  const maxCost = settings.underdogMaxCost;
  return (modifier, player) =>
    modifier === "underdog" && player.cost > maxCost
      ? t("lineups.tooDear", { name: shortName(player), maxCost })
      : words.rule(modifier, shortName(player));
}
