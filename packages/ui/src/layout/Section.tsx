import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Text } from "../basics/Text";
import { space } from "../theme/measures";

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <YStack gap={action ? 0 : space.sm} marginTop={action ? -space.xs : 6}>
      <XStack alignItems="center" justifyContent="space-between" gap={space.md}>
        <Text variant="strong" fontFamily="$bold" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </XStack>
      <YStack gap={space.md}>{children}</YStack>
    </YStack>
  );
}
