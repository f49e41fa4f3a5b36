import { invitePath } from "@fantamates/domain/rules/invite-code";
import { useConfirm, useToast } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

import { usePublicUrl } from "../../../data/api";
import { useMembership } from "../../../data/membership";
import { useTeamAction } from "../../../data/team-queries";

interface Invite {
  code: string;
  link: string;
  renew: () => Promise<void>;
}

/** For admins, who alone are given the code. */
export function useInvite(): Invite {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const publicUrl = usePublicUrl();
  const renewal = useTeamAction("renewInviteCode");
  const code = useMembership().team.inviteCode ?? "";

  return {
    code,
    link: publicUrl(invitePath(code)),
    async renew() {
      const agreed = await confirm({
        title: t("invites.renew.question"),
        message: t("invites.renew.warning"),
        confirmLabel: t("invites.renew.action"),
        destructive: true,
      });
      if (agreed && (await renewal.run())) toast(t("invites.renew.done"));
    },
  };
}
