import type { SeasonAttendance } from "@fantamates/domain/contract/attendance/schemas";
import { Badge, GroupedList, Row } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../data/refresh";
import { useFormat } from "../../i18n/format";
import { EventDate } from "../events/EventDate";

function TurnoutBadge({ present, recorded }: SeasonAttendance["trainings"][number]): ReactNode {
  const { t } = useTranslation();
  if (recorded === 0) return <Badge tone="warning" label={t("attendance.notRecorded")} />;
  return <Badge tone="good" label={t("attendance.season.presentCount", { count: present })} />;
}

export function Trainings({ trainings, next }: SeasonAttendance): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const upcoming = next ? [{ ...next, present: 0, recorded: 0 }] : [];
  return (
    <GroupedList
      sections={[
        { key: "next", title: t("attendance.season.next"), data: upcoming },
        { key: "held", title: t("attendance.season.past"), data: trainings },
      ]}
      keyOf={({ id }) => id}
      onRefresh={useRefresh()}
      renderItem={(training) => (
        <Row
          leading={<EventDate startsAt={training.startsAt} />}
          title={`${format.pattern(training.startsAt, "EEE")} ${format.time(training.startsAt)}`}
          subtitle={training.place}
          trailing={training.id !== next?.id && <TurnoutBadge {...training} />}
          chevron={training.id === next?.id}
          onPress={() => router.push(`/event/${training.id}/attendance`)}
        />
      )}
    />
  );
}
