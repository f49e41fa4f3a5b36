import { EmptyState } from "@fantamates/ui";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function NoEvents({ canAdd }: { canAdd: boolean }): ReactNode {
  const { t } = useTranslation();
  const add = { label: t("events.calendar.addFirst"), onPress: () => router.push("/event/new") };
  return (
    <EmptyState
      icon={CalendarDays}
      title={t("events.calendar.empty")}
      message={t(canAdd ? "events.calendar.emptyForAdmin" : "events.calendar.emptyForMember")}
      action={canAdd ? add : undefined}
    />
  );
}
