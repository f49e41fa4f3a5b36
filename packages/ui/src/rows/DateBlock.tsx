import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Text } from "../basics/Text";

export function DateBlock({ day, month }: { day: string | number; month: string }): ReactNode {
  return (
    <YStack alignItems="center" minWidth={36}>
      <Text variant="heading">{day}</Text>
      <Text variant="tag" color="$muted">
        {month}
      </Text>
    </YStack>
  );
}
