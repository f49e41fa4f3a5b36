import { Row, RowGroup } from "@fantamates/ui";
import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function FeedLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={CalendarSync}
        title={t("events.calendar.feed")}
        subtitle={t("events.calendar.feedHint")}
        chevron
        onPress={() => router.push("/calendar-feed")}
      />
    </RowGroup>
  );
}
