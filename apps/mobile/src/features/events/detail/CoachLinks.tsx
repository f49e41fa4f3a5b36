import type { EventDetail } from "@fantamates/domain/contract/events/schemas";
import { Row, RowGroup, type RowProps, Section } from "@fantamates/ui";
import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import Scale from "lucide-react-native/icons/scale";
import Waypoints from "lucide-react-native/icons/waypoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const opening = (href: string): Partial<RowProps> => ({
  chevron: true,
  onPress: () => router.push(href),
});

export function CoachLinks({ event: { id, type, invitees } }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const count = invitees.filter(({ calledUp }) => calledUp).length;

  return (
    <Section title={t("common.tabs.manage")}>
      <RowGroup>
        {type === "match" && (
          <Row
            icon={ListChecks}
            title={t("callups.title")}
            subtitle={count > 0 ? t("callups.count", { count }) : t("callups.nobody")}
            {...opening(`/match/${id}/callups`)}
          />
        )}
        {type === "match" ? (
          <Row
            icon={Waypoints}
            title={t("events.detail.formations")}
            {...opening(`/match/${id}/formations`)}
          />
        ) : (
          <Row
            icon={ClipboardCheck}
            title={t("events.detail.attendance")}
            {...opening(`/event/${id}/attendance`)}
          />
        )}
        <Row icon={Scale} title={t("events.detail.sides")} {...opening(`/event/${id}/sides`)} />
      </RowGroup>
    </Section>
  );
}
