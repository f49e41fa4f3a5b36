import type { Role } from "@fantamates/domain/rules/roles";
import { Segmented } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRoleOptions } from "../../roster/role-options";

interface RoleFilterProps {
  value: Role | "all";
  onChange: (value: Role | "all") => void;
}

export function RoleFilter({ value, onChange }: RoleFilterProps): ReactNode {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  return (
    <Segmented
      label={t("lineups.filter")}
      value={value}
      onChange={onChange}
      options={[{ value: "all", label: t("common.all") }, ...roleOptions]}
    />
  );
}
