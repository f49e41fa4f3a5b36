import { toInstant } from "@fantamates/domain/rules/zoned-time";
import { Button, useToast } from "@fantamates/ui";
import { router, useLocalSearchParams } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamMutation } from "../../../data/team-queries";
import { newId } from "../../../device/ids";
import { useApiForm } from "../../../forms/api-form";
import { useCloseScreen } from "../../../shell/navigation";
import { StackScreen } from "../../../shell/StackScreen";
import { BLANK_EVENT, type EventValues, FIELD_FOR, toNewEvent } from "./event-values";
import { EventFields } from "./EventFields";
import { SaveEvent } from "./SaveEvent";

function useLinkedValues(): EventValues {
  const { type, date = "" } = useLocalSearchParams<{ type?: string; date?: string }>();
  return {
    ...BLANK_EVENT,
    type: type === "training" ? type : "match",
    date: toInstant({ date, time: "00:00" }, "UTC") ? date : "",
  };
}

export function NewEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMembership().team;
  const toast = useToast();
  const closeScreen = useCloseScreen("/calendar");
  const create = useTeamMutation("createEvent");
  // One id for every try, so that saving again after a lost reply adds no second event.
  const [id] = useState(newId);

  const form = useApiForm("createEvent", {
    defaultValues: useLinkedValues(),
    fieldFor: FIELD_FOR,
    toBody: (values) => ({ ...toNewEvent(values, timeZone), id }),
    onSubmit: (body) => create.mutateAsync({ body }),
    onDone({ type, seriesId }) {
      toast(t(`events.editor.added.${seriesId ? "series" : type}`));
      closeScreen();
    },
  });

  return (
    <StackScreen
      title={t("events.editor.newTitle")}
      backTo="/calendar"
      action={
        <Button
          compact
          variant="quiet"
          icon={FileSpreadsheet}
          label={t("imports.apply")}
          onPress={() => router.replace("/manage/import-fixtures")}
        />
      }
      footer={<SaveEvent form={form} />}
    >
      <EventFields form={form} canRepeat />
    </StackScreen>
  );
}
