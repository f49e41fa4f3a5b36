import { Row, RowGroup } from "@fantamates/ui";
import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function OwnDataRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={ShieldCheck}
        title={t("privacy.title")}
        subtitle={t("privacy.subtitle")}
        chevron
        onPress={() => router.push("/privacy")}
      />
    </RowGroup>
  );
}
