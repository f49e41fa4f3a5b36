import { Button, GroupedList, Section, Text } from "@fantamates/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../../data/refresh";
import { useViewedSeason } from "../../../state/team-choice";
import { useDateHeadings } from "../date-headings";
import { type CalendarViewProps, useDays } from "./days";
import { EventRow } from "./EventRow";
import { FeedLink } from "./FeedLink";
import { MonthGrid } from "./MonthGrid";
import { NoEvents } from "./NoEvents";

const NEXT_DAYS_SHOWN = 2;

export function MonthView({ events, canAdd }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const headings = useDateHeadings();
  const isPastSeason = useViewedSeason().season !== null;
  const days = useDays(events);
  const [chosen, setChosen] = useState<string>();

  const busyDates = [...days.eventsByDate.keys()];
  const eventsOn = (date: string): typeof events => days.eventsByDate.get(date) ?? [];
  const selected = chosen ?? (isPastSeason ? busyDates.at(-1) : undefined) ?? days.today;
  const next = busyDates.filter((date) => date > selected).slice(0, NEXT_DAYS_SHOWN);

  const add = canAdd && (
    <Button
      compact
      variant="quiet"
      icon={Plus}
      label={t("events.calendar.addHere")}
      accessibilityLabel={t("events.calendar.addOn", { day: headings.day(selected) })}
      onPress={() => router.push(`/event/new?date=${selected}`)}
    />
  );

  return (
    <GroupedList
      onRefresh={useRefresh()}
      above={
        <>
          <MonthGrid {...days} selected={selected} onSelect={setChosen} />
          <Section title={headings.day(selected)} action={add}>
            {events.length > 0 && eventsOn(selected).length === 0 && (
              <Text color="$muted">{t("events.calendar.freeDay")}</Text>
            )}
          </Section>
        </>
      }
      sections={[
        { key: "selected", data: eventsOn(selected) },
        { key: "next", title: t("events.calendar.next"), data: next.flatMap(eventsOn) },
      ]}
      keyOf={({ id }) => id}
      renderItem={(event) => <EventRow event={event} />}
      below={events.length > 0 ? <FeedLink /> : <NoEvents canAdd={canAdd} />}
    />
  );
}
