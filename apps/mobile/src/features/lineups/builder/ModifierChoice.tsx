import { type Modifier, MODIFIERS } from "@fantamates/domain/rules/lineup";
import { RowGroup, Segmented, Sheet, Text } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ActiveModifier, useModifierWords } from "../../scoring/modifier-words";
import { withModifier } from "./lineup-edits";
import { useModifierLine } from "./modifier-line";
import { PlayerRow } from "./PlayerRow";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

export function ModifierChoice({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const { settings, edit } = builder;
  const { lineup, picks } = useLineup(builder);
  const words = useModifierWords(settings.modifiers);
  const lineFor = useModifierLine(settings.modifiers);
  const [aiming, setAiming] = useState<ActiveModifier>();
  const target = picks.find(({ id }) => id === lineup.modifierTarget);
  const likeliestFirst = [...picks].sort((a, b) =>
    aiming === "underdog" ? a.cost - b.cost : b.cost - a.cost,
  );

  function give(modifier: Modifier, targetId: string | null): void {
    edit((current) => withModifier(current, modifier, targetId));
    setAiming(undefined);
  }

  return (
    <>
      <Segmented
        label={t("lineups.modifier")}
        value={lineup.modifier}
        disabled={picks.length === 0}
        options={MODIFIERS.map((value) => ({ value, label: t(`scoring.modifiers.${value}`) }))}
        onChange={(modifier) => (modifier === "none" ? give(modifier, null) : setAiming(modifier))}
      />
      <Text variant="caption" textAlign="center">
        {target && lineup.modifier !== "none"
          ? lineFor(lineup.modifier, target)
          : t("lineups.noModifier")}
      </Text>
      {aiming && (
        <Sheet open title={t(`lineups.aim.${aiming}`)} onClose={() => setAiming(undefined)}>
          <Text color="$muted">{words.rule(aiming)}</Text>
          <RowGroup>
            {likeliestFirst.map((player) => (
              <PlayerRow
                key={player.id}
                player={player}
                highlight={player === target && aiming === lineup.modifier}
                onPress={() => give(aiming, player.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
