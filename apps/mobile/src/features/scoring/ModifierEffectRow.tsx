import type { ModifierSettings } from "@fantamates/domain/rules/settings";
import { Figure } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { type ActiveModifier, type NamedTarget, useModifierWords } from "./modifier-words";
import { ModifierRow } from "./ModifierRow";

interface ModifierEffectRowProps {
  modifier: ActiveModifier;
  target: NamedTarget;
  settings: ModifierSettings;
  effect: number;
}

export function ModifierEffectRow({
  modifier,
  target,
  settings,
  effect,
}: ModifierEffectRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useModifierWords(settings);
  return (
    <ModifierRow
      modifier={modifier}
      label={t(`scoring.modifiers.${modifier}`)}
      subtitle={words.outcome(modifier, target)}
      trailing={<Figure value={`${effect > 0 ? "+" : ""}${format.points(effect)}`} />}
    />
  );
}
