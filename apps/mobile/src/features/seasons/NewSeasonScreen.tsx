import { nextSeasonLabel } from "@fantamates/domain/rules/season-label";
import { MainAction, Row, RowGroup, Section, useConfirm, useToast } from "@fantamates/ui";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import LockOpen from "lucide-react-native/icons/lock-open";
import Trophy from "lucide-react-native/icons/trophy";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamMutation, useTeamQuery } from "../../data/team-queries";
import { useApiForm } from "../../forms/api-form";
import { FormProblem, FormTextField } from "../../forms/fields";
import { startAfresh } from "../../shell/navigation";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { useViewedSeason } from "../../state/team-choice";
import { UnratedMatches } from "../teams/lock/UnratedMatches";

function Changes({ upcomingEvents }: { upcomingEvents: number }): ReactNode {
  const { t } = useTranslation();
  const { season } = useMembership().team;
  return (
    <Section title={t("seasons.changes.title")}>
      <RowGroup>
        <Row
          icon={Trophy}
          title={t("seasons.changes.table")}
          subtitle={t("seasons.changes.tableHint", { season })}
        />
        <Row
          icon={LockOpen}
          title={t("seasons.changes.settings")}
          subtitle={t("seasons.changes.settingsHint")}
        />
        {upcomingEvents > 0 && (
          <Row
            icon={CalendarArrowUp}
            title={t("seasons.changes.events", { count: upcomingEvents })}
            subtitle={t("seasons.changes.eventsHint")}
          />
        )}
        <Row
          icon={Wallet}
          title={t("seasons.changes.fees")}
          subtitle={t("seasons.changes.feesHint")}
        />
      </RowGroup>
    </Section>
  );
}

export function NewSeasonScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { season } = useMembership().team;
  const { view } = useViewedSeason();
  const setup = useTeamQuery("getTeamSetup");
  const start = useTeamMutation("startSeason");
  const form = useApiForm("startSeason", {
    defaultValues: { label: nextSeasonLabel(season) },
    toBody: (values) => values,
    onSubmit: (body) => start.mutateAsync({ body }),
    onDone: ({ label }) => {
      toast(t("seasons.start.done", { season: label }));
      view(null);
      startAfresh("/");
    },
    fieldFor: { season_label_taken: "label" },
  });
  const unrated = setup.data?.unratedMatches.length ?? 0;

  async function askAndStart(): Promise<void> {
    if (!(await form.trigger())) return;
    const agreed = await confirm({
      title: t("seasons.start.question", { season }),
      message: t("seasons.start.warning"),
      confirmLabel: t("seasons.start.action"),
    });
    if (agreed) await form.submit();
  }

  return (
    <StackScreen
      title={t("seasons.start.title")}
      backTo="/seasons"
      footer={
        <MainAction
          label={t("seasons.start.action")}
          blockedBy={unrated > 0 ? t("settings.unrated.first", { count: unrated }) : null}
          busy={form.formState.isSubmitting}
          onPress={askAndStart}
        />
      }
    >
      <FormProblem form={form} />
      <FormTextField control={form.control} name="label" label={t("teams.fields.season")} />
      <QueryView query={setup}>
        {({ unratedMatches, upcomingEvents }) => (
          <>
            <UnratedMatches matches={unratedMatches} />
            <Changes upcomingEvents={upcomingEvents} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
