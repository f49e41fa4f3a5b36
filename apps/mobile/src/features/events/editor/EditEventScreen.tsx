import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import { SERIES_SCOPES } from "@fantamates/domain/rules/weekly-repeats";
import { useToast } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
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
  const [opened] = useState(() => valuesOf(event, timeZone));
  const eventPage = `/event/${event.id}`;

  const form = useApiForm("updateEvent", {
    defaultValues: opened,
    fieldFor: FIELD_FOR,
    toBody: (values) => toChanges(values, opened, timeZone),
    onSubmit: (body) => update.mutateAsync({ eventId: event.id, body }),
    onDone() {
      toast(t("common.saved"));
      goBack(eventPage);
    },
  });
  const scope = useWatch({ control: form.control, name: "scope" });
  useMeetingFollowsStart(form, event);

  return (
    <StackScreen
      title={t("events.editor.editTitle")}
      subtitle={`${eventTitle(t, event)} · ${format.day(event.startsAt)}`}
      backTo={eventPage}
      footer={<SaveEvent form={form} stored={event} />}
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
