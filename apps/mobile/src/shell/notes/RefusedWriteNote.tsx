import { Banner, space, YStack } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useMembership } from "../../data/membership";
import { refusalOf } from "../../data/queued-writes";
import { useErrorText } from "../../i18n/error-text";
import { withDismissal } from "../../state/outbox/entries";
import { useAccount } from "../../state/runtime";

/** A queued write is often refused long after its screen was left. They show one at a time. */
export function RefusedWriteNote(): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { team } = useMembership();
  const { store, update } = useAccount().outbox;
  const entry = useStore(store, (entries) =>
    entries.find(({ refusal, params }) => refusal && params.teamId === team.id),
  );
  if (!entry) return null;

  const stands = entry.refusal?.details?.earlierLineupStands;
  const outcome =
    typeof stands === "boolean"
      ? t(stands ? "lineups.late.stands" : "lineups.late.none")
      : t("offline.notAccepted");
  return (
    <YStack paddingBottom={space.md}>
      <Banner
        pinned
        tone="bad"
        title={errorText(refusalOf(entry))}
        message={t("offline.refused", { title: entry.title, outcome })}
        action={{ label: t("common.open"), onPress: () => router.push(entry.screen) }}
        onDismiss={() => update((entries) => withDismissal(entries, entry))}
      />
    </YStack>
  );
}
