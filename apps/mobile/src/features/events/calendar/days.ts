import type { CalendarEntry } from "@fantamates/domain/contract/events/schemas";
import { MINUTE_MS } from "@fantamates/domain/rules/calendar-dates";
import { dateIn } from "@fantamates/domain/rules/zoned-time";
import { useMemo } from "react";

import { useMembership } from "../../../data/membership";
import { useServerNow } from "../../../data/server-time";

export interface CalendarViewProps {
  /** By start. */
  events: CalendarEntry[];
  canAdd: boolean;
}

export interface Days {
  today: string;
  /** In the order of the calendar. */
  eventsByDate: Map<string, CalendarEntry[]>;
}

/** Days are the team's, wherever the device is. */
export function useDays(events: CalendarEntry[]): Days {
  const { timeZone } = useMembership().team;
  const today = dateIn(useServerNow(MINUTE_MS), timeZone);
  const eventsByDate = useMemo(() => {
    const days = new Map<string, CalendarEntry[]>();
    for (const event of events) {
      const date = dateIn(event.startsAt, timeZone);
      const day = days.get(date) ?? [];
      day.push(event);
      days.set(date, day);
    }
    return days;
  }, [events, timeZone]);
  return { today, eventsByDate };
}
