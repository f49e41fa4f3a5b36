import { Banner } from "@fantamates/ui";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePhoneSwitches, useReminderPermission } from "./phone-settings";

/** The phone's own question can be asked only once or twice, so it waits for a tap on this. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { permission, ask } = useReminderPermission();
  const [switches, setSwitches] = usePhoneSwitches();
  if (permission !== "askable" || !(switches.lineups || switches.events)) return null;
  return (
    <Banner
      tone="info"
      icon={Bell}
      message={t("notifications.phone.offer")}
      action={{ label: t("notifications.phone.allow"), onPress: ask }}
      onDismiss={() => setSwitches({ lineups: false, events: false })}
    />
  );
}
