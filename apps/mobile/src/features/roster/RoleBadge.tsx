import type { Role } from "@fantamates/domain/rules/roles";
import { Badge, roleTones } from "@fantamates/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const RoleBadge = memo(function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.roles.${role}`)} tone={roleTones[role]} />;
});
