import { IconButton } from "@fantamates/ui";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useInbox } from "./inbox";

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const count = useInbox().data?.unread ?? 0;
  const label =
    count > 0 ? t("notifications.inbox.unread", { count }) : t("notifications.inbox.title");
  return (
    <IconButton icon={Bell} label={label} count={count} onPress={() => router.push("/inbox")} />
  );
}
