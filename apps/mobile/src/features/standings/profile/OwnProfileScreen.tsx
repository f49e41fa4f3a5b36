import { Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import Calculator from "lucide-react-native/icons/calculator";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamQuery } from "../../../data/team-queries";
import { QueryView } from "../../../shell/QueryView";
import { TabScreen } from "../../../shell/TabScreen";
import { useViewedSeason } from "../../../state/team-choice";
import { UnconfirmedAddressBanner } from "../../accounts/UnconfirmedAddressBanner";
import { ProfileHeading } from "./ProfileHeading";
import { SeasonStats } from "./SeasonStats";

const LINKS = [
  { page: "scoring", icon: Calculator },
  { page: "seasons", icon: CalendarRange },
  { page: "team", icon: Users },
  { page: "reminders", icon: BellRing },
  { page: "account", icon: Settings },
] as const;

export function OwnProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { query } = useViewedSeason();
  const stats = useTeamQuery("getMemberStats", { memberId: member.id, query });

  return (
    <TabScreen title={t("common.tabs.profile")}>
      <ProfileHeading member={member} />
      <UnconfirmedAddressBanner />
      <QueryView query={stats}>{(season) => <SeasonStats stats={season} />}</QueryView>
      <Section title={t("profile.more")}>
        <RowGroup>
          {LINKS.map(({ page, icon }) => (
            <Row
              key={page}
              icon={icon}
              title={t(`profile.links.${page}`)}
              chevron
              onPress={() => router.push(`/${page}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
