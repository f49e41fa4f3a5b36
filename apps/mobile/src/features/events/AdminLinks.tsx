import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Megaphone from "lucide-react-native/icons/megaphone";
import Scale from "lucide-react-native/icons/scale";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";

const LINKS = {
  callups: { icon: Megaphone, href: (id: string) => `/match/${id}/callups` },
  formations: { icon: ClipboardList, href: (id: string) => `/match/${id}/formations` },
  correct: { icon: Star, href: (id: string) => `/match/${id}/ratings` },
  attendance: { icon: ClipboardCheck, href: (id: string) => `/event/${id}/attendance` },
  sides: { icon: Scale, href: (id: string) => `/event/${id}/sides` },
};

type LinkedEvent = Pick<TeamEvent, "id" | "type" | "status">;

function offeredFor({ type, status }: LinkedEvent): (keyof typeof LINKS)[] {
  if (status === "cancelled") return [];
  if (type === "training") return ["attendance", "sides"];
  return status === "scored" ? ["correct"] : ["callups", "formations", "sides"];
}

interface AdminLinksProps {
  event: LinkedEvent;
  calledUpCount: number;
  /** More rows, after the links. */
  children?: ReactNode;
}

/** What an admin can do with a match or a training. Anyone else sees nothing. */
export function AdminLinks({ event, calledUpCount: count, children }: AdminLinksProps): ReactNode {
  const { t } = useTranslation();
  const offered = offeredFor(event);
  if (!useMembership().member.isAdmin || (offered.length === 0 && !children)) return null;
  const calledUp = count > 0 ? t("callups.count", { count }) : t("callups.nobody");

  return (
    <Section title={t("events.links.title")}>
      <RowGroup>
        {offered.map((name) => (
          <Row
            key={name}
            icon={LINKS[name].icon}
            title={t(`events.links.${name}`)}
            subtitle={name === "callups" && calledUp}
            chevron
            onPress={() => router.push(LINKS[name].href(event.id))}
          />
        ))}
        {children}
      </RowGroup>
    </Section>
  );
}
