import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Reply } from "@fantamates/domain/contract/calls";
import { Banner, EmptyState, FeatureCard, MainAction, Text } from "@fantamates/ui";
import { router, useLocalSearchParams } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation, useApiQuery } from "../../../data/account-queries";
import { useMe } from "../../../data/me";
import { useErrorText } from "../../../i18n/error-text";
import { QueryView } from "../../../shell/QueryView";
import { StackScreen } from "../../../shell/StackScreen";
import { HowToPlay } from "../HowToPlay";
import { useOpenTeam } from "../open-team";

function TeamCard({ team }: { team: Reply<"getInvitation"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard>
      <Text variant="label" color="$onNavy" textTransform="uppercase">
        {t("invites.invitation.invited")}
      </Text>
      <Text variant="title" color="$onNavy" role="heading" aria-level={2}>
        {team.name}
      </Text>
      <Text color="$onNavy">{`${t("teams.format", { size: team.format })} · ${team.season}`}</Text>
    </FeatureCard>
  );
}

function JoinAction({ code, teamId }: { code: string; teamId: string }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const openTeam = useOpenTeam();
  const { user, memberships } = useMe();
  const join = useApiMutation("joinTeam");
  const open = (): void => openTeam(teamId);

  if (join.isIdle && memberships.some(({ team }) => team.id === teamId)) {
    return (
      <>
        <Text variant="caption" textAlign="center">
          {t("invites.invitation.alreadyIn")}
        </Text>
        <MainAction label={t("common.toMatches")} onPress={open} />
      </>
    );
  }
  return (
    <>
      {join.error && <Banner tone="bad" message={errorText(join.error)} />}
      <Text variant="caption" textAlign="center">
        {t("invites.invitation.joiningAs", { name: user.displayName })}
      </Text>
      <MainAction
        label={t("teams.join.action")}
        busy={join.isPending}
        onPress={() => join.mutate({ body: { code } }, { onSuccess: open })}
      />
    </>
  );
}

/** Opening a link joins nobody: a team's admins learn of a person only once they agree. */
export function InvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useApiQuery("getInvitation", { query: { code } });
  const title = t("invites.invitation.title");

  if (query.error instanceof ApiError && query.error.code === "code_not_found") {
    return (
      <StackScreen title={title} centered>
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t("errors.code_not_found")}
          message={t("invites.invitation.expired")}
          action={{ label: t("teams.join.title"), onPress: () => router.replace("/start/join") }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      footer={query.data && <JoinAction code={code} teamId={query.data.id} />}
    >
      <QueryView query={query}>
        {(team) => (
          <>
            <TeamCard team={team} />
            <HowToPlay />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
