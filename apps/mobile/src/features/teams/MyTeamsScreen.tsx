import { MainAction, Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { StackScreen } from "../../shell/StackScreen";
import { LeaveTeamButton } from "./LeaveTeamButton";
import { useOpenTeam } from "./open-team";
import { TeamList } from "./TeamList";

export function MyTeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const openTeam = useOpenTeam();
  return (
    <StackScreen
      title={t("teams.mine.title")}
      backTo="/profile"
      footer={
        <MainAction
          icon={Plus}
          label={t("teams.choice.another")}
          onPress={() => router.push("/start")}
        />
      }
    >
      <TeamList onChoose={openTeam} />
      <Section title={team.name}>
        <RowGroup>
          <Row
            icon={UserCheck}
            title={t("claims.title")}
            chevron
            onPress={() => router.push("/claim")}
          />
        </RowGroup>
        <LeaveTeamButton />
      </Section>
    </StackScreen>
  );
}
