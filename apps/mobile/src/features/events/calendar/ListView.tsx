import type { CalendarEntry } from "@fantamates/domain/contract/events/schemas";
import { monthOf } from "@fantamates/domain/rules/months";
import { GroupedList } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../../data/refresh";
import { useDateHeadings } from "../date-headings";
import { type CalendarViewProps, type Days, useDays } from "./days";
import { EventRow } from "./EventRow";
import { FeedLink } from "./FeedLink";
import { NoEvents } from "./NoEvents";

interface Agenda {
  comingByMonth: Map<string, CalendarEntry[]>;
  latestFirst: CalendarEntry[];
}

function agendaOf({ today, eventsByDate }: Days): Agenda {
  const comingByMonth = new Map<string, CalendarEntry[]>();
  const past: CalendarEntry[] = [];
  for (const [date, events] of eventsByDate) {
    const month = monthOf(date);
    if (date < today) past.push(...events);
    else comingByMonth.set(month, [...(comingByMonth.get(month) ?? []), ...events]);
  }
  return { comingByMonth, latestFirst: past.reverse() };
}

export function ListView({ events, canAdd }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const headings = useDateHeadings();
  const { comingByMonth, latestFirst } = agendaOf(useDays(events));

  return (
    <GroupedList
      onRefresh={useRefresh()}
      sections={[
        ...Array.from(comingByMonth, ([key, data]) => ({ key, title: headings.month(key), data })),
        { key: "past", title: t("events.calendar.earlier"), data: latestFirst },
      ]}
      keyOf={({ id }) => id}
      renderItem={(event) => <EventRow event={event} compact />}
      below={events.length > 0 ? <FeedLink /> : <NoEvents canAdd={canAdd} />}
    />
  );
}
