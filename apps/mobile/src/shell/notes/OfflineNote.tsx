import { Icon, space, Text, XStack } from "@fantamates/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClockOffset, useServerNow } from "../../data/server-time";
import { useStaleSince } from "../../data/stale-since";
import { useFormat } from "../../i18n/format";

const TICK_MS = 30_000;

function DataAge({ fetchedAt }: { fetchedAt: number }): ReactNode {
  const { t } = useTranslation();
  const deviceNow = useServerNow(TICK_MS).getTime() - useClockOffset();
  const age = useFormat().ago(deviceNow - fetchedAt);
  return (
    <XStack role="status" alignItems="center" gap={space.sm} paddingBottom={space.md}>
      <Icon icon={CloudOff} size={14} color="muted" />
      <Text variant="caption">{t("offline.note", { age })}</Text>
    </XStack>
  );
}

export function OfflineNote(): ReactNode {
  const fetchedAt = useStaleSince();
  return fetchedAt === undefined ? null : <DataAge fetchedAt={fetchedAt} />;
}
