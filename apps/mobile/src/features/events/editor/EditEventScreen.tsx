import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import { SERIES_SCOPES } from "@fantamates/domain/rules/weekly-repeats";
import { type LocalTime, toInstant } from "@fantamates/domain/rules/zoned-time";
import { useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useServerClock } from "../../../data/server-time";
import { useTeamMutation } from "../../../data/team-queries";
import { useApiForm } from "../../../forms/api-form";
import { FormSegmentedField } from "../../../forms/fields";
import { useFormat } from "../../../i18n/format";
import { goBack } from "../../../shell/navigation";
import { StackScreen } from "../../../shell/StackScreen";
import { eventTitle } from "../event-title";
import { WithEvent } from "../WithEvent";
import { CancelEvent } from "./CancelEvent";
import { DeleteEvent } from "./DeleteEvent";
import { FIELD_FOR, toChanges, valuesOf } from "./event-values";
import { EventFields } from "./EventFields";
import { useMeetingFollowsStart } from "./meeting-follows-start";
import { SaveEvent } from "./SaveEvent";

function Editor({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMembership().team;
  const format = useFormat();
  const toast = useToast();
  const update = useTeamMutation("updateEvent");
  const clock = useServerClock();
  const stored = valuesOf(event, timeZone);
  const eventPage = `/event/${event.id}`;

  /** A cancelled event that is given another day to come is on again. */
  function isRescheduled(local: LocalTime): boolean {
    if (event.status !== "cancelled" || local.date === stored.date) return false;
    const start = toInstant(local, timeZone);
    return start !== null && start > clock();
  }

  const form = useApiForm("updateEvent", {
    values: stored,
    fieldFor: FIELD_FOR,
    toBody: (values) => ({
      ...toChanges(values, stored, timeZone),
      status: isRescheduled(values) ? ("scheduled" as const) : undefined,
    }),
    onSubmit: (body) => update.mutateAsync({ eventId: event.id, body }),
    onDone() {
      toast(t("common.saved"));
      goBack(eventPage);
    },
  });
  const [scope, date, time] = useWatch({ control: form.control, name: ["scope", "date", "time"] });
  useMeetingFollowsStart(form, event);

  return (
    <StackScreen
      title={t("events.editor.editTitle")}
      subtitle={`${eventTitle(t, event)} · ${format.day(event.startsAt)}`}
      backTo={eventPage}
      footer={<SaveEvent form={form} stored={event} restores={isRescheduled({ date, time })} />}
    >
      {event.following > 0 && (
        <FormSegmentedField
          control={form.control}
          name="scope"
          label={t("events.fields.scope")}
          hint={
            scope === "following" ? t("events.fields.weeks", { count: event.following }) : undefined
          }
          options={SERIES_SCOPES.map((value) => ({ value, label: t(`events.scopes.${value}`) }))}
        />
      )}
      <EventFields form={form} canRepeat={event.following === 0 && event.status === "scheduled"} />
      <CancelEvent event={event} scope={scope} />
      <DeleteEvent event={event} scope={scope} onDeleted={form.release} />
    </StackScreen>
  );
}

export function EditEventScreen(): ReactNode {
  const { t } = useTranslation();
  return <WithEvent title={t("events.editor.editTitle")} screen={Editor} />;
}
