import { EVENT_TYPES } from "@fantamates/domain/rules/event-status";
import { FieldRow } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "../../../forms/api-form";
import {
  FormDateField,
  FormSegmentedField,
  FormTextField,
  FormTimeField,
} from "../../../forms/fields";
import { useZoneNote } from "../zone-note";
import type { EventValues } from "./event-values";
import { PlaceField } from "./PlaceField";
import { RepeatFields } from "./RepeatFields";

interface EventFieldsProps {
  form: ApiForm<EventValues>;
  canRepeat: boolean;
}

export function EventFields({ form, canRepeat }: EventFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const isMatch = useWatch({ control, name: "type" }) === "match";
  const zoneNote = useZoneNote();
  const optional = t("events.fields.optional");

  return (
    <>
      <FormSegmentedField
        control={control}
        name="type"
        label={t("events.fields.type")}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`events.types.${value}`) }))}
      />
      {isMatch && (
        <FormTextField
          control={control}
          name="opponent"
          label={t("events.fields.opponent")}
          placeholder={optional}
          autoCapitalize="words"
        />
      )}
      <FieldRow>
        <FormDateField control={control} name="date" label={t("events.fields.date")} />
        <FormTimeField
          control={control}
          name="time"
          label={t(isMatch ? "events.fields.kickoff" : "events.fields.start")}
          hint={zoneNote}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="lengthMinutes"
          label={t("events.fields.length")}
          inputMode="numeric"
        />
        <FormTimeField
          control={control}
          name="meetTime"
          label={t("events.fields.meetTime")}
          placeholder={optional}
          optional
        />
      </FieldRow>
      {canRepeat && <RepeatFields control={control} />}
      <PlaceField form={form} />
      <FormTextField
        control={control}
        name="note"
        label={t("events.fields.note")}
        placeholder={optional}
        multiline
      />
    </>
  );
}
