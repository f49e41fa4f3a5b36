import { Button } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function ScoringLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="quiet"
      compact
      label={t("scoring.title")}
      onPress={() => router.push("/scoring")}
    />
  );
}
