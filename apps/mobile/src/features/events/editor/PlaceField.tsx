import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { Chip, Wrap } from "@fantamates/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import type { ApiForm } from "../../../forms/api-form";
import { FormTextField } from "../../../forms/fields";
import type { EventValues } from "./event-values";

function mostUsedPlace(events: readonly TeamEvent[]): string | undefined {
  const uses = new Map<string, number>();
  for (const { place } of events) {
    if (place) uses.set(place, (uses.get(place) ?? 0) + 1);
  }
  return [...uses].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** While it is empty, the team's usual ground is one tap away. */
export function PlaceField({
  form: { control, setValue },
}: {
  form: ApiForm<EventValues>;
}): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useWatch({ control, name: "place" }) === "";
  const usual = mostUsedPlace(useTeamQuery("listEvents", { query: {} }).data?.events ?? []);

  return (
    <>
      <FormTextField
        control={control}
        name="place"
        label={t("events.fields.place")}
        placeholder={t("events.fields.optional")}
        autoCapitalize="words"
      />
      {isEmpty && usual !== undefined && (
        <Wrap>
          <Chip
            icon={MapPin}
            label={usual}
            onPress={() => setValue("place", usual, { shouldDirty: true })}
          />
        </Wrap>
      )}
    </>
  );
}
