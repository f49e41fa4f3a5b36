import type { Reply } from "@fantamates/domain/contract/calls";
import type { FormerMember, RosterMember } from "@fantamates/domain/contract/roster/schemas";
import { byRole } from "@fantamates/domain/rules/roles";
import {
  Button,
  EmptyState,
  Figure,
  GroupedList,
  MainAction,
  Row,
  space,
  XStack,
} from "@fantamates/ui";
import { router } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import Shirt from "lucide-react-native/icons/shirt";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useRefresh } from "../../data/refresh";
import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { InviteCodeRow } from "../teams/invites/InviteCodeRow";
import { MemberAvatar } from "./MemberAvatar";
import { MemberBadges } from "./MemberBadges";

function TeammateRow({ member }: { member: RosterMember | FormerMember }): ReactNode {
  const { t } = useTranslation();
  const ownId = useMembership().member.id;
  const { cost } = member;
  const price = <Figure value={String(cost)} unit={t("roster.credits", { count: cost })} />;
  return (
    <Row
      leading={<MemberAvatar member={member} />}
      title={member.name}
      subtitle={<MemberBadges member={member} />}
      trailing={member.active && !member.isStaff && price}
      highlight={member.id === ownId}
      chevron
      onPress={() => router.push(`/manage/roster/${member.id}`)}
    />
  );
}

function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack gap={space.md}>
      <Button
        grow
        variant="secondary"
        icon={Shirt}
        label={t("roster.roles.title")}
        onPress={() => router.push("/manage/roles")}
      />
      <Button
        grow
        variant="secondary"
        icon={Coins}
        label={t("roster.prices.title")}
        onPress={() => router.push("/manage/prices")}
      />
    </XStack>
  );
}

function RosterList({ members, former }: Reply<"listMembers">): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const staff = members.filter((member) => member.isStaff);
  const players = members.filter((member) => !member.isStaff).sort(byRole);
  const isAlone = members.length === 1;

  return (
    <GroupedList<RosterMember | FormerMember>
      above={
        <>
          <InviteCodeRow />
          {!isAlone && <Shortcuts />}
        </>
      }
      sections={[
        { key: "players", title: t("roster.players"), data: players },
        { key: "staff", title: t("roster.staff"), data: staff },
        { key: "former", title: t("roster.former"), data: former },
      ]}
      keyOf={(member) => member.id}
      renderItem={(member) => <TeammateRow member={member} />}
      below={
        isAlone && (
          <EmptyState
            icon={Users}
            title={t("roster.alone.title")}
            message={t("roster.alone.message")}
          />
        )
      }
      onRefresh={refresh}
    />
  );
}

export function RosterScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTeamQuery("listMembers");
  return (
    <StackScreen
      title={t("roster.title")}
      subtitle={query.data && t("roster.members", { count: query.data.members.length })}
      backTo="/manage"
      scroll={false}
      footer={
        <MainAction
          icon={UserPlus}
          label={t("roster.add.title")}
          onPress={() => router.push("/manage/roster/add")}
        />
      }
    >
      <QueryView query={query}>{(roster) => <RosterList {...roster} />}</QueryView>
    </StackScreen>
  );
}
