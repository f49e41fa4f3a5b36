import { repeatCount } from "@fantamates/domain/rules/weekly-repeats";
import { RowGroup } from "@fantamates/ui";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDateField, FormSwitchRow } from "../../../forms/fields";
import type { EventValues } from "./event-values";

export function RepeatFields({ control }: { control: Control<EventValues> }): ReactNode {
  const { t } = useTranslation();
  const [repeats, date, until] = useWatch({
    control,
    name: ["repeats", "date", "repeatWeeklyUntil"],
  });
  const count = repeatCount(date, until);

  return (
    <>
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="repeats"
          icon={Repeat}
          title={t("events.fields.repeats")}
        />
      </RowGroup>
      {repeats && (
        <FormDateField
          control={control}
          name="repeatWeeklyUntil"
          label={t("events.fields.until")}
          hint={count > 0 ? t("events.fields.weeks", { count }) : undefined}
        />
      )}
    </>
  );
}
