import { EmptyState, Screen } from "@fantamates/ui";
import { Redirect, useLocalSearchParams, useNavigation } from "expo-router";
import type { NavigationProp, ParamListBase } from "expo-router/react-navigation";
import Lock from "lucide-react-native/icons/lock";
import { useEffect, type ComponentType, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MeContext, useChosenMembership, useMe, useMeQuery } from "../data/me";
import { MembershipContext } from "../data/membership";
import { standingOf } from "../data/query-keys";
import { useOptionalAccount } from "../state/runtime";
import { useChooseTeam } from "../state/team-choice";
import { startAfresh } from "./navigation";
import { QueryStatus } from "./QueryView";
import { ToEntrance } from "./ToEntrance";

type Level = "user" | "member" | "admin";
type GateProps = PropsWithChildren<{ level: Level }>;

/** Chooses the team that a link names, and is true until that team is the one on screen. */
function useLinkedTeam(chosenId: string | undefined): boolean {
  const { team: linkedId } = useLocalSearchParams<{ team?: string }>();
  const ownId = useMe().memberships.find(({ team }) => team.id === linkedId)?.team.id;
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const chooseTeam = useChooseTeam();

  useEffect(() => {
    if (!ownId) return;
    chooseTeam(ownId);
    // Left in the address, it would undo the next switch of team.
    navigation.setParams({ team: undefined });
  }, [chooseTeam, navigation, ownId]);
  return ownId !== undefined && ownId !== chosenId;
}

function AdminsOnly(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen centered>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t("common.adminsOnly.title")}
        message={t("common.adminsOnly.message")}
        action={{ label: t("common.toMatches"), onPress: () => startAfresh("/") }}
      />
    </Screen>
  );
}

function TeamGate({ level, children }: GateProps): ReactNode {
  const membership = useChosenMembership();
  const isSwitching = useLinkedTeam(membership?.team.id);
  if (level === "user") return <MembershipContext value={membership}>{children}</MembershipContext>;
  if (isSwitching) return null;
  if (!membership) return <Redirect href="/start" />;
  if (level === "admin" && !membership.member.isAdmin) return <AdminsOnly />;
  return (
    <MembershipContext key={standingOf(membership)} value={membership}>
      {children}
    </MembershipContext>
  );
}

function AccountGate(props: GateProps): ReactNode {
  const query = useMeQuery();
  if (!query.data) {
    return (
      <Screen>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return (
    <MeContext value={query.data}>
      <TeamGate {...props} />
    </MeContext>
  );
}

/**
 * Shows a screen only to someone signed in, in a team, or running it. The screen starts anew
 * when the account or the team changes, so that nothing of one shows under another.
 */
export function guarded(
  level: Level,
  Guarded: ComponentType,
  { entrance = "/sign-in" }: { entrance?: string } = {},
): ComponentType {
  return function Guard(): ReactNode {
    const account = useOptionalAccount();
    if (!account) return <ToEntrance entrance={entrance} />;
    return (
      <AccountGate key={account.id} level={level}>
        <Guarded />
      </AccountGate>
    );
  };
}
