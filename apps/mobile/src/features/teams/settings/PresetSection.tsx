import { PRESET_NAMES, type PresetName, presetOf, PRESETS } from "@fantamates/domain/rules/presets";
import type { GameSettings } from "@fantamates/domain/rules/settings";
import { Section, Segmented, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";

const PARTS = ["scoring", "modifiers", "houseRules"] as const;

export function PresetSection(): ReactNode {
  const { t } = useTranslation();
  const { settingsLocked } = useMembership().team;
  const { control, setValue } = useFormContext<GameSettings>();
  const [scoring, modifiers, houseRules] = useWatch({ control, name: PARTS });
  const preset = presetOf({ scoring, modifiers, houseRules });

  function apply(name: PresetName): void {
    for (const part of PARTS) setValue(part, PRESETS[name][part], { shouldDirty: true });
  }

  return (
    <Section title={t("settings.preset")}>
      <Segmented
        label={t("settings.preset")}
        options={PRESET_NAMES.map((value) => ({
          value,
          label: t(`settings.presets.${value}.title`),
        }))}
        value={preset}
        onChange={apply}
        disabled={settingsLocked}
      />
      <Text variant="caption">{t(`settings.presets.${preset ?? "own"}.hint`)}</Text>
    </Section>
  );
}
