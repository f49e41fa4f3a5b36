import { EmptyState } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../../data/team-queries";
import { goBack } from "../../../shell/navigation";
import { QueryView } from "../../../shell/QueryView";
import { StackScreen } from "../../../shell/StackScreen";
import { FormerMemberScreen } from "./FormerMemberScreen";
import { MemberEditor } from "./MemberEditor";

export function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useTeamQuery("listMembers");

  const member = query.data?.members.find(({ id }) => id === memberId);
  if (member) return <MemberEditor member={member} />;
  const former = query.data?.former.find(({ id }) => id === memberId);
  if (former) return <FormerMemberScreen member={former} />;
  return (
    <StackScreen title={t("roster.title")} backTo="/manage/roster">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={UserX}
            tone="neutral"
            title={t("errors.member_not_found")}
            action={{ label: t("common.goBack"), onPress: () => goBack("/manage/roster") }}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
