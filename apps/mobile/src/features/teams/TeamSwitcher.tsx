import { Mark, Overline, Row, RowGroup, Sheet, space, XStack, YStack } from "@fantamates/ui";
import { router, usePathname } from "expo-router";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useChooseTeam } from "../../state/team-choice";
import { useUnreadElsewhere } from "../notifications/inbox";
import { useSeasonTitle } from "../seasons/season-title";
import { TeamList } from "./TeamList";

export function TeamSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const chooseTeam = useChooseTeam();
  const pathname = usePathname();
  const [isOpen, setOpen] = useState(false);
  const news = useUnreadElsewhere().reduce((sum, { unread }) => sum + unread, 0);
  const shown = useSeasonTitle();

  function switchTo(teamId: string): void {
    setOpen(false);
    chooseTeam(teamId);
    // The other team may have no Manage tab for this person.
    if (teamId !== team.id && pathname === "/manage") router.navigate("/");
  }

  function leaveFor(href: string): void {
    setOpen(false);
    router.push(href);
  }

  return (
    <>
      <XStack alignItems="center" gap={space.xs} zIndex={1}>
        <YStack flexShrink={1}>
          <Overline
            text={shown}
            label={t(news > 0 ? "teams.mine.switchForNews" : "teams.mine.switch", { shown })}
            onPress={() => setOpen(true)}
          />
        </YStack>
        {news > 0 && <Mark alert size={16} text={String(news)} />}
      </XStack>
      <Sheet open={isOpen} title={t("teams.mine.title")} onClose={() => setOpen(false)}>
        <TeamList onChoose={switchTo} />
        <RowGroup>
          <Row
            icon={History}
            title={t("seasons.title")}
            chevron
            onPress={() => leaveFor("/seasons")}
          />
          <Row
            icon={Plus}
            title={t("teams.choice.another")}
            chevron
            onPress={() => leaveFor("/start")}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
