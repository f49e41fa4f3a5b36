import { Banner, space, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useRuntime } from "../../state/runtime";

/** Shown on the tabs only, where a reload loses nothing that was typed. */
export function NewReleaseNote(): ReactNode {
  const { t } = useTranslation();
  const { switchToIt } = useStore(useRuntime().newRelease);
  if (!switchToIt) return null;
  return (
    <YStack paddingBottom={space.md}>
      <Banner
        pinned
        message={t("offline.update.ready")}
        action={{ label: t("offline.update.apply"), onPress: switchToIt }}
      />
    </YStack>
  );
}
