import type { InboxEntry } from "@fantamates/domain/contract/notifications/schemas";
import { EmptyState, GroupedList, IconButton } from "@fantamates/ui";
import { router, useIsFocused } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../data/api";
import { useRefresh } from "../../data/refresh";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { useInbox } from "./inbox";
import { NoticeRow } from "./NoticeRow";
import { PermissionBanner } from "./PermissionBanner";

/** Seeing the list is reading it. Without signal the badge simply stays. */
function useMarkRead(entries: InboxEntry[]): void {
  const api = useApi();
  const { refetch } = useInbox();
  const isFocused = useIsFocused();
  const { teamId, createdAt: through } = entries.find((entry) => !entry.read) ?? {};

  useEffect(() => {
    if (!through || !isFocused) return;
    api.markNotificationsRead({ body: { teamId, through } }).then(
      () => refetch(),
      () => undefined,
    );
  }, [api, isFocused, refetch, teamId, through]);
}

function Notices({ entries }: { entries: InboxEntry[] }): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  useMarkRead(entries);
  // What was new on arriving stays marked as new for this visit.
  const [readBefore] = useState(
    () => new Set(entries.filter((entry) => entry.read).map((entry) => entry.id)),
  );
  const isNew = (entry: InboxEntry): boolean => !readBefore.has(entry.id);

  return (
    <GroupedList
      sections={[
        { key: "new", title: t("notifications.inbox.new"), data: entries.filter(isNew) },
        {
          key: "earlier",
          title: entries.some(isNew) ? t("notifications.inbox.earlier") : undefined,
          data: entries.filter((entry) => !isNew(entry)),
        },
      ]}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <NoticeRow entry={entry} isNew={isNew(entry)} />}
      onRefresh={refresh}
      above={<PermissionBanner />}
      empty={
        <EmptyState
          icon={Bell}
          title={t("notifications.inbox.emptyTitle")}
          message={t("notifications.inbox.emptyMessage")}
        />
      }
    />
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const settings = (
    <IconButton
      icon={Settings}
      label={t("notifications.settings.title")}
      onPress={() => router.push("/reminders")}
    />
  );
  return (
    <StackScreen title={t("notifications.inbox.title")} action={settings} scroll={false}>
      <QueryView query={inbox}>
        {({ notifications }) => <Notices entries={notifications} />}
      </QueryView>
    </StackScreen>
  );
}
