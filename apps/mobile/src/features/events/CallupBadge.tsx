import { Badge } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Nothing while there is no call-up. */
export function CallupBadge({ calledUp }: { calledUp: boolean | null }): ReactNode {
  const { t } = useTranslation();
  if (calledUp === null) return null;
  return calledUp ? (
    <Badge tone="good" icon={Check} label={t("callups.calledUp")} />
  ) : (
    <Badge label={t("callups.notCalledUp")} />
  );
}
