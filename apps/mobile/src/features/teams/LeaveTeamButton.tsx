import { ApiError } from "@fantamates/domain/contract/api-error";
import { Banner, DestructiveButton, Row, RowGroup, useToast } from "@fantamates/ui";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamMutation } from "../../data/team-queries";
import { useErrorText } from "../../i18n/error-text";
import { startAfresh } from "../../shell/navigation";

function WaysOutForLastAdmin(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={ShieldCheck}
        title={t("teams.leave.successor")}
        chevron
        onPress={() => router.push("/manage/roster")}
      />
      <Row
        icon={Trash2}
        title={t("teams.delete.action")}
        chevron
        onPress={() => router.push("/manage/delete-team")}
      />
    </RowGroup>
  );
}

export function LeaveTeamButton(): ReactNode {
  const { t } = useTranslation();
  const { team, member } = useMembership();
  const toast = useToast();
  const errorText = useErrorText();
  const removal = useTeamMutation("removeMember");
  const [refusal, setRefusal] = useState<unknown>();
  const named = { team: team.name };

  async function leave(): Promise<void> {
    await removal.mutateAsync({ memberId: member.id });
    toast(t("teams.leave.done", named));
    startAfresh("/");
  }

  return (
    <>
      <DestructiveButton
        label={t("teams.leave.action", named)}
        busy={removal.isPending}
        question={{
          title: t("teams.leave.question", named),
          message: t("teams.leave.warning"),
          confirmLabel: t("teams.leave.confirm"),
        }}
        onConfirm={() => leave().catch(setRefusal)}
      />
      {refusal !== undefined && <Banner tone="bad" message={errorText(refusal)} />}
      {refusal instanceof ApiError && refusal.code === "last_admin" && <WaysOutForLastAdmin />}
    </>
  );
}
