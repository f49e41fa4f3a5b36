import { Banner, Button, space, XStack } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function LastAdminCard({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" title={name} message={t("privacy.delete.lastAdmin")} />
      <XStack gap={space.md}>
        <Button
          grow
          compact
          variant="secondary"
          label={t("privacy.delete.nameAdmin")}
          onPress={() => router.push(`/manage/roster?team=${id}`)}
        />
        <Button
          grow
          compact
          variant="secondary"
          label={t("privacy.delete.deleteTeam")}
          onPress={() => router.push(`/manage/delete-team?team=${id}`)}
        />
      </XStack>
    </>
  );
}
