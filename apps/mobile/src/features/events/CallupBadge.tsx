import { Badge } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";

/** One's own call-up. Nothing while there is none, nor for staff, who do not expect one. */
export function CallupBadge({ calledUp }: { calledUp: boolean | null }): ReactNode {
  const { t } = useTranslation();
  const { isStaff } = useMembership().member;
  if (calledUp === null || (isStaff && !calledUp)) return null;
  return calledUp ? (
    <Badge tone="good" icon={Check} label={t("callups.calledUp")} />
  ) : (
    <Badge label={t("callups.notCalledUp")} />
  );
}
