import { PRESET_NAMES, type PresetName, presetOf, PRESETS } from "@fantamates/domain/rules/presets";
import { ChoiceSheet, Row, Text, useConfirm } from "@fantamates/ui";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamAction } from "../../../data/team-queries";

export function PresetRow(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const update = useTeamAction("updateSettings");
  const [isChoosing, setChoosing] = useState(false);
  const preset = presetOf(useMembership().team);

  const mayReplaceOwnRules = (): Promise<boolean> =>
    confirm({
      title: t("setup.replaceRules.question"),
      message: t("setup.replaceRules.warning"),
      confirmLabel: t("setup.replaceRules.confirm"),
      destructive: true,
    });

  async function apply(name: PresetName): Promise<void> {
    if (preset !== null || (await mayReplaceOwnRules())) await update.run({ body: PRESETS[name] });
  }

  return (
    <>
      <Row
        icon={SlidersHorizontal}
        title={t("setup.rules")}
        trailing={<Text color="$muted">{t(`settings.presets.${preset ?? "own"}.title`)}</Text>}
        chevron
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        open={isChoosing}
        title={t("setup.rules")}
        options={PRESET_NAMES.map((value) => ({
          value,
          label: t(`settings.presets.${value}.title`),
          hint: t(`settings.presets.${value}.hint`),
        }))}
        value={preset}
        onChoose={apply}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
