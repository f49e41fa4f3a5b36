import { ApiError } from "@fantamates/domain/contract/api-error";
import type { BodyInput } from "@fantamates/domain/contract/calls";
import { Button, type Option, useConfirm, useToast } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamMutation, useTeamQuery } from "../../../data/team-queries";
import { useApiForm } from "../../../forms/api-form";
import { changedFields } from "../../../forms/changed-fields";
import { FormChoiceField, FormTextField } from "../../../forms/fields";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useCloseScreen } from "../../../shell/navigation";
import { QueryView } from "../../../shell/QueryView";
import { StackScreen } from "../../../shell/StackScreen";

/** A device may know its zone by another name than the server lists, such as Asia/Kolkata. */
function zoneOptions(current: string, listed: readonly string[]): Option<string>[] {
  return [...new Set([current, ...listed])].map((value) => ({
    value,
    label: value.replaceAll("_", " "),
  }));
}

export function TeamDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const closeScreen = useCloseScreen("/manage");
  const confirm = useConfirm();
  const { team } = useMembership();
  const { name, season, timeZone, currency } = team;
  const options = useTeamQuery("getTeamOptions");
  const save = useTeamMutation("updateTeam");

  async function saveDetails(body: BodyInput<"updateTeam">): Promise<void> {
    try {
      await save.mutateAsync({ body });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "currency_has_amounts")) throw error;
      const change = { from: error.details?.currency, to: body.currency };
      const agreed = await confirm({
        title: t("teams.relabel.title", change),
        message: t("teams.relabel.message", change),
        confirmLabel: t("teams.relabel.confirm", change),
        destructive: true,
      });
      if (!agreed) throw error;
      await save.mutateAsync({ body: { ...body, relabelFees: true } });
    }
  }

  const form = useApiForm("updateTeam", {
    values: { name, season, timeZone, currency },
    toBody: (values) => changedFields(team, values),
    onSubmit: saveDetails,
    onDone: () => {
      toast(t("common.saved"));
      closeScreen();
    },
    fieldFor: { season_label_taken: "season", currency_has_amounts: "currency" },
  });
  const { control } = form;

  return (
    <StackScreen
      title={t("teams.details")}
      backTo="/manage"
      footer={<SubmitButton form={form} label={t("common.save")} />}
    >
      <FormTextField control={control} name="name" label={t("teams.fields.name")} />
      <FormTextField
        control={control}
        name="season"
        label={t("teams.fields.season")}
        hint={t("teams.fields.renameHint")}
      />
      <QueryView query={options}>
        {({ timeZones, currencies }) => (
          <>
            <FormChoiceField
              control={control}
              name="timeZone"
              label={t("teams.fields.timeZone")}
              hint={t("teams.fields.timeZoneHint")}
              options={zoneOptions(timeZone, timeZones)}
            />
            <FormChoiceField
              control={control}
              name="currency"
              label={t("teams.fields.currency")}
              hint={t("teams.fields.currencyHint")}
              options={currencies.map((each) => ({
                value: each.code,
                label: `${each.code} · ${each.name}`,
              }))}
            />
          </>
        )}
      </QueryView>
      <Button
        variant="destructive"
        label={t("teams.delete.action")}
        onPress={() => router.push("/manage/delete-team")}
      />
    </StackScreen>
  );
}
