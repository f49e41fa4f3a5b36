import { Button } from "@fantamates/ui";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { limitedTo } from "./lineup-edits";
import type { Builder } from "./use-builder";

export function SameAsLastTime({
  builder: { previousLineup, pickable, settings, edit },
}: {
  builder: Builder;
}): ReactNode {
  const { t } = useTranslation();
  if (!previousLineup) return null;
  return (
    <Button
      variant="secondary"
      compact
      icon={RotateCcw}
      label={t("lineups.sameAsLast")}
      onPress={() => edit(() => limitedTo(previousLineup, pickable, settings))}
    />
  );
}
