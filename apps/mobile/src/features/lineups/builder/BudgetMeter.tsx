import { totalCost } from "@fantamates/domain/rules/lineup";
import { CONFINED_TEXT_SCALE, ProgressBar, Text, Wrap } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

const PINNED = { maxFontSizeMultiplier: CONFINED_TEXT_SCALE };

export function BudgetMeter({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const { picks } = useLineup(builder);
  const { budget, lineupSize } = builder.settings;
  const spent = totalCost(picks);
  const isOver = spent > budget;
  const color = isOver ? "$bad" : "$text";

  return (
    <>
      <Wrap alignItems="baseline" justifyContent="space-between" rowGap={0} aria-live="polite">
        <Text variant="strong" {...PINNED}>
          {t("lineups.picked", { picked: picks.length, size: lineupSize })}
        </Text>
        <Text variant="strong" color={color} lineHeight={22} {...PINNED}>
          <Text variant="heading" color={color} {...PINNED}>
            {Math.abs(budget - spent)}
          </Text>{" "}
          {t(isOver ? "lineups.creditsOver" : "lineups.creditsLeft", { budget })}
        </Text>
      </Wrap>
      <ProgressBar
        label={t("lineups.spent")}
        value={spent}
        max={budget}
        tone={isOver ? "bad" : "action"}
      />
    </>
  );
}
