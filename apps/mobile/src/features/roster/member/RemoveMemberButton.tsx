import type { Member } from "@fantamates/domain/contract/roster/member";
import { DestructiveButton, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../../data/team-queries";

export function RemoveMemberButton({ member: { id, name } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const removal = useTeamAction("removeMember");

  return (
    <DestructiveButton
      label={t("roster.remove.action")}
      busy={removal.isPending}
      question={{
        title: t("roster.remove.question", { name }),
        message: t("roster.remove.warning"),
        confirmLabel: t("roster.remove.confirm"),
      }}
      onConfirm={() => removal.run({ memberId: id })}
      onDone={() => toast(t("roster.remove.done", { name }))}
    />
  );
}
