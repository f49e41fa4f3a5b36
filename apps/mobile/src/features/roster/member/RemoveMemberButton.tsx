import type { Member } from "@fantamates/domain/contract/roster/member";
import { Button, useConfirm, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../../data/team-queries";

export function RemoveMemberButton({ member: { id, name } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const removal = useTeamAction("removeMember");

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t("roster.remove.question", { name }),
      message: t("roster.remove.warning"),
      confirmLabel: t("roster.remove.confirm"),
      destructive: true,
    });
    if (agreed && (await removal.run({ memberId: id }))) toast(t("roster.remove.done", { name }));
  }

  return (
    <Button
      variant="destructive"
      label={t("roster.remove.action")}
      busy={removal.isPending}
      onPress={remove}
    />
  );
}
