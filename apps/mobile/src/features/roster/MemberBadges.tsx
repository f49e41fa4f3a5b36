import type { Member } from "@fantamates/domain/contract/roster/member";
import type { FormerMember } from "@fantamates/domain/contract/roster/schemas";
import { Badge, Text } from "@fantamates/ui";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoleOrStaffBadge } from "./RoleOrStaffBadge";

export function MemberBadges({ member }: { member: Member | FormerMember }): ReactNode {
  const { t } = useTranslation();
  if ("removed" in member)
    return <Badge label={t(member.removed ? "roster.removed" : "roster.left")} />;
  return (
    <>
      <RoleOrStaffBadge member={member} />
      {member.isAdmin && <Badge icon={ShieldCheck} label={t("roster.admin")} />}
      {!member.hasAccount && <Text variant="caption">{t("roster.noAccount")}</Text>}
    </>
  );
}
