import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { toInstant, toLocal } from "@fantamates/domain/rules/zoned-time";
import { useEffect, useRef } from "react";

import { useMembership } from "../../../data/membership";
import type { ApiForm } from "../../../forms/api-form";
import type { EventValues } from "./event-values";

/** Keeps the meeting as long before the start as it was, until the person sets it themselves. */
export function useMeetingFollowsStart(
  { watch, getValues, setValue }: ApiForm<EventValues>,
  { startsAt, meetAt }: TeamEvent,
): void {
  const { timeZone } = useMembership().team;
  const isSetByHand = useRef(false);

  useEffect(() => {
    if (!meetAt) return undefined;
    const leadMs = Date.parse(startsAt) - Date.parse(meetAt);
    return watch((_values, { name, type }) => {
      if (name === "meetTime" && type === "change") isSetByHand.current = true;
      const start = name === "time" && !isSetByHand.current && toInstant(getValues(), timeZone);
      if (start)
        setValue("meetTime", toLocal(new Date(start.getTime() - leadMs), timeZone).time, {
          shouldDirty: true,
        });
    }).unsubscribe;
  }, [watch, getValues, setValue, startsAt, meetAt, timeZone]);
}
