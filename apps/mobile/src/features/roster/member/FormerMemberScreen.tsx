import type { FormerMember } from "@fantamates/domain/contract/roster/schemas";
import { Banner, MainAction, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../../data/team-queries";
import { StackScreen } from "../../../shell/StackScreen";
import { ProfileLink } from "./ProfileLink";

export function FormerMemberScreen({ member }: { member: FormerMember }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const restoring = useTeamAction("restoreMember");
  const { name, removed } = member;

  async function restore(): Promise<void> {
    if (await restoring.run({ memberId: member.id })) toast(t("roster.restore.done", { name }));
  }

  return (
    <StackScreen
      title={name}
      backTo="/manage/roster"
      footer={
        removed && (
          <MainAction
            label={t("roster.restore.action")}
            busy={restoring.isPending}
            onPress={restore}
          />
        )
      }
    >
      <ProfileLink member={member} />
      <Banner message={removed ? t("roster.restore.hint") : t("errors.member_left", { name })} />
    </StackScreen>
  );
}
