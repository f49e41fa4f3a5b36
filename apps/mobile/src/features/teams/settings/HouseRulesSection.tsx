import type { GameSettings } from "@fantamates/domain/rules/settings";
import { RowGroup, Section } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { FormSwitchRow } from "../../../forms/fields";

const HOUSE_RULES = ["carryOver", "reserves", "movingPrices", "anyRole"] as const;

export function HouseRulesSection(): ReactNode {
  const { t } = useTranslation();
  const { settingsLocked } = useMembership().team;
  const { control } = useFormContext<GameSettings>();
  return (
    <Section title={t("settings.sections.houseRules")}>
      <RowGroup>
        {HOUSE_RULES.map((rule) => (
          <FormSwitchRow
            key={rule}
            control={control}
            name={`houseRules.${rule}`}
            title={t(`settings.fields.houseRules.${rule}.title`)}
            subtitle={t(`settings.fields.houseRules.${rule}.hint`)}
            disabled={settingsLocked}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
