import type { Performance } from "@fantamates/domain/rules/player-score";
import { Button, ProgressBar, space, Text, Wrap, XStack, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWatchedPart } from "../../state/watchable";
import { linesOf, restOf, withEntries } from "./ratings-draft";
import type { RatingsEntry } from "./use-ratings-entry";

const PASS_MARK = 6;

export function RatingsProgress({ entry }: { entry: RatingsEntry }): ReactNode {
  const { t } = useTranslation();
  const { draft, sheet, edit } = entry;
  const total = useWatchedPart(draft, (current) => linesOf(current, sheet).length);
  const rest = useWatchedPart(draft, (current) => restOf(current, linesOf(current, sheet)));
  const rated = total - rest.length;
  const progress = t("ratings.progress", { rated, total });

  const forTheRest = (label: string, change: Partial<Performance>): ReactNode => (
    <Button
      variant="quiet"
      compact
      label={label}
      disabled={rest.length === 0}
      onPress={() => edit((current) => withEntries(current, rest, change))}
    />
  );

  return (
    <YStack marginBottom={-space.md}>
      <XStack alignItems="center" gap={space.lg}>
        <Text variant="strong">{progress}</Text>
        <YStack flex={1}>
          <ProgressBar label={progress} value={rated} max={total} />
        </YStack>
      </XStack>
      <Wrap justifyContent="space-between" rowGap={0}>
        {forTheRest(t("ratings.restPass", { vote: PASS_MARK }), { played: true, vote: PASS_MARK })}
        {forTheRest(t("ratings.restAbsent"), { played: false })}
      </Wrap>
    </YStack>
  );
}
