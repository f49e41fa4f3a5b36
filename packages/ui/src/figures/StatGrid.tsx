import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Text } from "../basics/Text";
import { Surface } from "../layout/Card";
import { useGutter } from "../layout/use-gutter";
import { radius, space } from "../theme/measures";

interface StatGridProps {
  stats: readonly { label: string; value: string }[];
  columns?: number;
}

const LONG_VALUE = 7;
const LEAST_CELL_WIDTH = 84;

export function StatGrid({ stats, columns = 3 }: StatGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor((width - 2 * useGutter()) / (LEAST_CELL_WIDTH * fontScale));
  const across = Math.max(1, Math.min(columns, fitting));
  const fontSize = stats.some(({ value }) => value.length >= LONG_VALUE) && across > 2 ? 15 : 20;

  return (
    <XStack flexWrap="wrap" gap={space.sm}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={{ flexGrow: 1, flexBasis: `${100 / (across + 1)}%` }}
        >
          <Surface
            flexGrow={1}
            paddingVertical={space.sm}
            paddingHorizontal={space.xs}
            borderRadius={radius.control}
          >
            <Text variant="heading" fontSize={fontSize} lineHeight={24} textAlign="center">
              {value}
            </Text>
            <Text variant="caption" textAlign="center">
              {label}
            </Text>
          </Surface>
        </View>
      ))}
    </XStack>
  );
}
