import type { Member } from "@fantamates/domain/contract/roster/member";
import { Badge } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoleBadge } from "./RoleBadge";

export function RoleOrStaffBadge({
  member,
}: {
  member: Pick<Member, "role" | "isStaff">;
}): ReactNode {
  const { t } = useTranslation();
  return member.isStaff ? <Badge label={t("roster.staff")} /> : <RoleBadge role={member.role} />;
}
