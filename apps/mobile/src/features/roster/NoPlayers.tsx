import { EmptyState } from "@fantamates/ui";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function NoPlayers(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Users}
      title={t("roster.noPlayers.title")}
      message={t("roster.noPlayers.message")}
      action={{ label: t("roster.add.title"), onPress: () => router.push("/manage/roster/add") }}
    />
  );
}
