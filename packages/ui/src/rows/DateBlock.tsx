import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE } from "../theme/measures";

export function DateBlock({ day, month }: { day: string | number; month: string }): ReactNode {
  return (
    <YStack alignItems="center" minWidth={36}>
      <Text variant="heading" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
        {day}
      </Text>
      <Text variant="tag" color="$muted" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
        {month}
      </Text>
    </YStack>
  );
}
