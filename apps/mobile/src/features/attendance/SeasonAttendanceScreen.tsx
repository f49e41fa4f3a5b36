import type { SeasonAttendance } from "@fantamates/domain/contract/attendance/schemas";
import { EmptyState, MainAction, Segmented } from "@fantamates/ui";
import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { useViewedSeason } from "../../state/team-choice";
import { Regulars } from "./Regulars";
import { Trainings } from "./Trainings";

const VIEWS = ["players", "trainings"] as const;

function NoneHeld({ next }: SeasonAttendance): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const label = next
    ? t("attendance.season.take", { day: format.day(next.startsAt) })
    : t("attendance.season.addTraining");
  const href = next ? `/event/${next.id}/attendance` : "/event/new?type=training";
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t("attendance.season.emptyTitle")}
      message={t("attendance.season.emptyMessage")}
      action={{ label, onPress: () => router.push(href) }}
    />
  );
}

function TakeAttendance({ id, startsAt }: { id: string; startsAt: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <MainAction
      label={t("attendance.season.take", { day: useFormat().day(startsAt) })}
      onPress={() => router.push(`/event/${id}/attendance`)}
    />
  );
}

export function SeasonAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const viewed = useViewedSeason();
  const query = useTeamQuery("getSeasonAttendance", { query: viewed.query });
  const [view, setView] = useState<(typeof VIEWS)[number]>("players");
  const anyHeld = Boolean(query.data?.trainings.length);
  const due = query.data?.trainings.find(({ recorded }) => recorded === 0) ?? query.data?.next;
  const List = view === "players" ? Regulars : Trainings;

  return (
    <StackScreen
      title={t("attendance.title")}
      subtitle={viewed.season?.label ?? team.season}
      backTo="/manage"
      scroll={!anyHeld}
      footer={anyHeld && due && <TakeAttendance {...due} />}
      top={
        anyHeld && (
          <Segmented
            kind="tabs"
            label={t("attendance.season.view")}
            options={VIEWS.map((value) => ({ value, label: t(`attendance.season.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      <QueryView query={query}>
        {(season) => (anyHeld ? <List {...season} /> : <NoneHeld {...season} />)}
      </QueryView>
    </StackScreen>
  );
}
