import { Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Megaphone from "lucide-react-native/icons/megaphone";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServerNow } from "../../data/server-time";
import { useTeamQuery } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";
import { dotted } from "../../i18n/phrases";
import { groupMatches } from "../matches/list/group-matches";
import { matchTitle } from "../matches/match-words";

const KICKOFF_CHECK_MS = 30_000;

/** The coach's tools for the next match, and the ratings of the last. */
export function MatchTools(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const matches = useTeamQuery("listMatches").data?.matches ?? [];
  const { next, waiting, played } = groupMatches(matches, useServerNow(KICKOFF_CHECK_MS));
  const last = waiting[0] ?? played.find(({ status }) => status === "scored");
  const tools = [
    { name: "callups", icon: Megaphone, match: next },
    { name: "formations", icon: ClipboardList, match: next },
    { name: "ratings", icon: Star, match: last },
  ] as const;

  return (
    <Section title={t("desk.groups.events")}>
      <RowGroup>
        {tools.map(
          ({ name, icon, match }) =>
            match && (
              <Row
                key={name}
                icon={icon}
                title={t(`${name}.title`)}
                subtitle={dotted(matchTitle(t, match), format.day(match.startsAt))}
                chevron
                onPress={() => router.push(`/match/${match.id}/${name}`)}
              />
            ),
        )}
        <Row
          icon={Plus}
          title={t("events.calendar.add")}
          chevron
          onPress={() => router.push("/event/new")}
        />
      </RowGroup>
    </Section>
  );
}
