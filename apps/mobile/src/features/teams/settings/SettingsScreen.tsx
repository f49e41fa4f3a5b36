import type { GameSettings } from "@fantamates/domain/rules/settings";
import { slotTotal } from "@fantamates/domain/rules/team-setup";
import { Text, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamMutation } from "../../../data/team-queries";
import { type ApiForm, useApiForm } from "../../../forms/api-form";
import { changedFields } from "../../../forms/changed-fields";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useCloseScreen } from "../../../shell/navigation";
import { StackScreen } from "../../../shell/StackScreen";
import { LockNotice } from "../lock/LockNotice";
import { HouseRulesSection } from "./HouseRulesSection";
import { LineupSection, ModifiersSection, ScoringSection } from "./NumberSections";
import { PresetSection } from "./PresetSection";

function SaveSettings({ form }: { form: ApiForm<GameSettings> }): ReactNode {
  const { t } = useTranslation();
  const [size, roleSlots] = useWatch({ control: form.control, name: ["lineupSize", "roleSlots"] });
  const slots = slotTotal(roleSlots);
  return (
    <SubmitButton
      form={form}
      label={t("settings.save")}
      blockedBy={slots === size ? null : t("errors.slots_do_not_add_up", { slots, size })}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const closeScreen = useCloseScreen("/manage");
  const { team } = useMembership();
  const { budget, lineupSize, roleSlots, scoring, modifiers, houseRules } = team;
  const save = useTeamMutation("updateSettings");
  const form = useApiForm("updateSettings", {
    values: { budget, lineupSize, roleSlots, scoring, modifiers, houseRules },
    toBody: (values) => changedFields(team, values),
    onSubmit: (body) => save.mutateAsync({ body }),
    onDone: () => {
      toast(t("settings.saved"));
      closeScreen();
    },
  });

  return (
    <StackScreen
      title={t("settings.title")}
      subtitle={team.name}
      backTo="/manage"
      footer={!team.settingsLocked && <SaveSettings form={form} />}
    >
      {team.settingsLocked ? <LockNotice /> : <Text variant="caption">{t("settings.open")}</Text>}
      <FormProvider {...form}>
        <PresetSection />
        <LineupSection />
        <HouseRulesSection />
        <ScoringSection />
        <ModifiersSection />
      </FormProvider>
    </StackScreen>
  );
}
