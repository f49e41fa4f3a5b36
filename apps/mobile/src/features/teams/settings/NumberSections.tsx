import { LIMITS } from "@fantamates/domain/rules/limits";
import { ROLES } from "@fantamates/domain/rules/roles";
import type { GameSettings } from "@fantamates/domain/rules/settings";
import { RowGroup, Section } from "@fantamates/ui";
import type { ReactNode } from "react";
import { type FieldPathByValue, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { NumberRow, type NumberRowProps } from "../../../forms/NumberRow";
import { useFormat } from "../../../i18n/format";

type NumberName = FieldPathByValue<GameSettings, number>;

interface SettingProps extends Pick<NumberRowProps, "range" | "stride" | "show"> {
  name: NumberName;
}

const SLOTS = { min: 0, max: LIMITS.lineupSize.max };
const SCORING_GROUPS = [
  ["scoring", ["goal", "keeperGoal", "assist", "yellow", "red", "ownGoal"]],
  ["extraScoring", ["goalConceded", "cleanSheet", "penaltySaved", "penaltyMissed"]],
] as const;

function Setting({ name, ...shape }: SettingProps): ReactNode {
  const { t } = useTranslation();
  const { settingsLocked } = useMembership().team;
  const { field } = useController<GameSettings, NumberName>({ name });
  return (
    <NumberRow
      {...shape}
      title={t(`settings.fields.${name}.title`)}
      subtitle={t(`settings.fields.${name}.hint`)}
      value={field.value}
      onChange={field.onChange}
      disabled={settingsLocked}
    />
  );
}

export function LineupSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.sections.lineup")}>
      <RowGroup>
        <Setting name="budget" range={LIMITS.budget} stride={5} />
        <Setting name="lineupSize" range={LIMITS.lineupSize} />
        {ROLES.map((role) => (
          <Setting key={role} name={`roleSlots.${role}`} range={SLOTS} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ScoringSection(): ReactNode {
  const { t } = useTranslation();
  const points = { range: LIMITS.scoringPoints, stride: 0.5, show: useFormat().signed };
  return SCORING_GROUPS.map(([group, keys]) => (
    <Section key={group} title={t(`settings.sections.${group}`)}>
      <RowGroup>
        {keys.map((key) => (
          <Setting key={key} name={`scoring.${key}`} {...points} />
        ))}
      </RowGroup>
    </Section>
  ));
}

export function ModifiersSection(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const points = { range: LIMITS.modifierPoints, stride: 1, show: format.signed };
  return (
    <Section title={t("settings.sections.modifiers")}>
      <RowGroup>
        <Setting
          name="modifiers.captainMultiplier"
          range={LIMITS.captainMultiplier}
          show={(value) => `×${format.number(value)}`}
        />
      </RowGroup>
      <RowGroup>
        <Setting name="modifiers.gambleVote" range={LIMITS.vote} />
        <Setting name="modifiers.gambleWin" {...points} />
        <Setting name="modifiers.gambleLoss" {...points} />
      </RowGroup>
      <RowGroup>
        <Setting name="modifiers.underdogMaxCost" range={LIMITS.cost} />
        <Setting name="modifiers.underdogVote" range={LIMITS.vote} />
        <Setting name="modifiers.underdogBonus" {...points} />
      </RowGroup>
    </Section>
  );
}
