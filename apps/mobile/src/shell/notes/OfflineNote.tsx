import { CONFINED_TEXT_SCALE, Icon, space, Text, XStack } from "@fantamates/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useClockOffset, useServerNow } from "../../data/server-time";
import { useStaleSince } from "../../data/stale-since";
import { useFormat } from "../../i18n/format";
import { useShowsNotStored } from "../NotStored";

const TICK_MS = 30_000;

function DataAge({ fetchedAt }: { fetchedAt: number }): ReactNode {
  const { t } = useTranslation();
  const deviceNow = useServerNow(TICK_MS).getTime() - useClockOffset();
  const age = useFormat().ago(deviceNow - fetchedAt);
  return (
    <XStack role="status" alignItems="center" gap={space.sm} paddingBottom={space.md}>
      <Icon icon={CloudOff} size={14} color="muted" />
      <Text variant="caption" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
        {t("offline.note", { age })}
      </Text>
    </XStack>
  );
}

export function OfflineNote(): ReactNode {
  const fetchedAt = useStaleSince();
  // The age of the team's name would be read as the age of what is missing.
  const isMissingData = useShowsNotStored();
  return fetchedAt === undefined || isMissingData ? null : <DataAge fetchedAt={fetchedAt} />;
}
