import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { EventStatus } from "@fantamates/domain/rules/event-status";
import { Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Megaphone from "lucide-react-native/icons/megaphone";
import Pencil from "lucide-react-native/icons/pencil";
import Scale from "lucide-react-native/icons/scale";
import Shirt from "lucide-react-native/icons/shirt";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useFormat } from "../../../i18n/format";
import { shortName } from "../../lineups/people";
import { managersOf } from "./match-people";

const LINKS = {
  callups: { icon: Megaphone, href: (id: string) => `/match/${id}/callups` },
  formations: { icon: ClipboardList, href: (id: string) => `/match/${id}/formations` },
  sides: { icon: Scale, href: (id: string) => `/event/${id}/sides` },
  correct: { icon: Star, href: (id: string) => `/match/${id}/ratings` },
  edit: { icon: Pencil, href: (id: string) => `/event/${id}/edit` },
};

const OFFERED: Record<EventStatus, (keyof typeof LINKS)[]> = {
  scheduled: ["callups", "formations", "sides", "edit"],
  locked: ["callups", "formations", "sides", "edit"],
  scored: ["correct", "edit"],
  cancelled: ["edit"],
};

export function MatchLinks({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!useMembership().member.isAdmin) return null;
  const managers = managersOf(match);

  return (
    <Section title={t("matches.links.title")}>
      <RowGroup>
        {OFFERED[match.status].map((name) => (
          <Row
            key={name}
            icon={LINKS[name].icon}
            title={t(`matches.links.${name}`)}
            chevron
            onPress={() => router.push(LINKS[name].href(match.id))}
          />
        ))}
        {match.status === "scheduled" && (
          <Row
            icon={Shirt}
            title={t("matches.lineupsSaved", { count: managers.length })}
            subtitle={format.list(managers.map(shortName))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
