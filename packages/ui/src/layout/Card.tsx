import { styled } from "@tamagui/core";
import { YStack, type YStackProps } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Text } from "../basics/Text";
import { radius, space } from "../theme/measures";

export const Surface = styled(YStack, {
  backgroundColor: "$card",
  borderColor: "$line",
  borderWidth: 1,
  borderRadius: radius.card,
});

export const FeatureCard = styled(YStack, {
  backgroundColor: "$navy",
  borderRadius: radius.feature,
  padding: space.page,
  gap: space.md,
  boxShadow: "0 3px 8px rgba(0, 0, 0, 0.16)",
});

export function Card({ title, children, ...stack }: YStackProps & { title?: string }): ReactNode {
  return (
    <Surface padding={space.lg} gap={space.md} {...stack}>
      {title ? (
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </Surface>
  );
}
