import { Card, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function EventNote({ note }: { note: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <Card title={t("events.fields.note")}>
      <Text>{note}</Text>
    </Card>
  );
}
