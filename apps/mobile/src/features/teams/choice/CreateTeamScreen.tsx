import { seasonLabelOn } from "@fantamates/domain/rules/season-label";
import { type Format, FORMATS } from "@fantamates/domain/rules/settings";
import { MainAction } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../data/account-queries";
import { useServerClock } from "../../../data/server-time";
import { newId } from "../../../device/ids";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem, FormSegmentedField, FormTextField } from "../../../forms/fields";
import { deviceTimeZone } from "../../../i18n/format";
import { StackScreen } from "../../../shell/StackScreen";
import { useOpenTeam } from "../open-team";

interface NewTeam {
  name: string;
  format: Format;
  season: string;
}

export function CreateTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const clock = useServerClock();
  const openTeam = useOpenTeam();
  const create = useApiMutation("createTeam");
  const defaultValues: NewTeam = { name: "", format: 5, season: seasonLabelOn(clock()) };
  const [saveId] = useState(newId);
  const form = useApiForm("createTeam", {
    defaultValues,
    toBody: (values) => ({ ...values, saveId, timeZone: deviceTimeZone() }),
    onSubmit: (body) => create.mutateAsync({ body }),
    onDone: ({ team }) => openTeam(team.id),
  });
  const title = t("teams.create.title");

  return (
    <StackScreen
      title={title}
      backTo="/start"
      footer={<MainAction label={title} onPress={form.submit} busy={form.formState.isSubmitting} />}
    >
      <FormProblem form={form} />
      <FormTextField
        control={form.control}
        name="name"
        label={t("teams.fields.name")}
        autoCapitalize="words"
        autoFocus
      />
      <FormSegmentedField
        control={form.control}
        name="format"
        label={t("teams.fields.format")}
        hint={t("teams.fields.formatHint")}
        options={FORMATS.map((value) => ({ value, label: t("teams.format", { size: value }) }))}
      />
      <FormTextField
        control={form.control}
        name="season"
        label={t("teams.fields.season")}
        hint={t("teams.fields.seasonHint")}
        onSubmitEditing={form.submit}
      />
    </StackScreen>
  );
}
