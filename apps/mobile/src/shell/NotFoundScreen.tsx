import { EmptyState, Screen } from "@fantamates/ui";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDocumentTitle } from "./document-title";
import { startAfresh } from "./navigation";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(t("common.notFound.title"));
  return (
    <Screen centered>
      <EmptyState
        icon={Flag}
        tone="warning"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.toMatches"), onPress: () => startAfresh("/") }}
      />
    </Screen>
  );
}
