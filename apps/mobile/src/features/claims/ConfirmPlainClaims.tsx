import type { PendingClaim } from "@fantamates/domain/contract/claims/schemas";
import { MainAction, useConfirm, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../data/team-queries";

export function ConfirmPlainClaims({ claims }: { claims: readonly PendingClaim[] }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const link = useTeamAction("linkMembers");
  const total = claims.length;

  async function linkAll(): Promise<void> {
    const links = claims.map(({ joiner, player }) => ({
      memberId: joiner.id,
      playerId: player.id,
    }));
    const agreed = await confirm({
      title: t("claims.all.question", { total }),
      message: t("claims.all.consequence"),
      confirmLabel: t("claims.link.confirm"),
    });
    if (agreed && (await link.run({ body: { links } }))) toast(t("claims.all.done", { total }));
  }

  return (
    <MainAction label={t("claims.all.action", { total })} onPress={linkAll} busy={link.isPending} />
  );
}
