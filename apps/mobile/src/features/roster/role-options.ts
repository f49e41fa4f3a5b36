import { type Role, ROLES } from "@fantamates/domain/rules/roles";
import type { Option } from "@fantamates/ui";
import { useTranslation } from "react-i18next";

export function useRoleOptions(): Option<Role>[] {
  const { t } = useTranslation();
  return ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }));
}
