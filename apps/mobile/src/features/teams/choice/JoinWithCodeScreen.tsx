import { MainAction } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../data/account-queries";
import { useApiForm } from "../../../forms/api-form";
import { FormProblem, FormTextField } from "../../../forms/fields";
import { StackScreen } from "../../../shell/StackScreen";
import { useOpenTeam } from "../open-team";

export function JoinWithCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const openTeam = useOpenTeam();
  const join = useApiMutation("joinTeam");
  const form = useApiForm("joinTeam", {
    defaultValues: { code: "" },
    toBody: (values) => values,
    onSubmit: (body) => join.mutateAsync({ body }),
    onDone: ({ team }) => openTeam(team.id),
    fieldFor: { code_not_found: "code" },
    askBeforeLeaving: false,
  });

  return (
    <StackScreen
      title={t("teams.join.title")}
      backTo="/start"
      footer={
        <MainAction
          label={t("teams.join.action")}
          onPress={form.submit}
          busy={form.formState.isSubmitting}
        />
      }
    >
      <FormProblem form={form} />
      <FormTextField
        control={form.control}
        name="code"
        label={t("invites.code")}
        hint={t("teams.join.hint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </StackScreen>
  );
}
