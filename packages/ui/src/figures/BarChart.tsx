import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE, space } from "../theme/measures";

interface BarChartProps {
  /** Says in words what the bars show. */
  label: string;
  bars: readonly { key: string; value: number | null; text: string; highlight?: boolean }[];
}

const TALLEST = 76;
const SHORTEST = 2;

export function BarChart({ label, bars }: BarChartProps): ReactNode {
  const highest = Math.max(1, ...bars.map((bar) => bar.value ?? 0));
  return (
    <View accessible role="img" aria-label={label}>
      <XStack alignItems="flex-end" marginHorizontal={-3}>
        {bars.map(({ key, value, text, highlight }) => (
          <YStack key={key} flex={1} maxWidth={52} gap={3}>
            <Text
              variant="tag"
              textAlign="center"
              marginHorizontal={-space.xs}
              maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
            >
              {text}
            </Text>
            <YStack
              height={Math.max(SHORTEST, ((value ?? 0) / highest) * TALLEST)}
              marginHorizontal={3}
              borderTopLeftRadius={4}
              borderTopRightRadius={4}
              backgroundColor={highlight ? "$action" : "$navy"}
            />
          </YStack>
        ))}
      </XStack>
    </View>
  );
}
