import type { PendingClaim } from "@fantamates/domain/contract/claims/schemas";
import { useConfirm, useToast } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

import type { Action } from "../../data/actions";
import { useTeamAction } from "../../data/team-queries";

type Pair = Pick<PendingClaim, "joiner" | "player">;

/** Makes two members one, after saying what that means. */
export function useLink(): Action<Pair> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const link = useTeamAction("linkMember");

  async function run({ joiner, player }: Pair): Promise<boolean> {
    const names = { joiner: joiner.name, player: player.name };
    const agreed = await confirm({
      title: t("claims.link.question"),
      message: t("claims.link.consequence", names),
      confirmLabel: t("claims.link.confirm"),
    });
    const linked =
      agreed && (await link.run({ memberId: joiner.id, body: { playerId: player.id } }));
    if (linked) toast(t("claims.link.done"));
    return linked;
  }

  return { run, isPending: link.isPending };
}
