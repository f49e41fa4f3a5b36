import { Badge } from "@fantamates/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function UnsentBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="warning" icon={CloudOff} label={t("offline.notSentYet")} />;
}
