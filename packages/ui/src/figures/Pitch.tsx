import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useGutter } from "../layout/use-gutter";
import { radius, space } from "../theme/measures";
import { type PitchSpot, PitchToken } from "./PitchToken";
import { Turf } from "./Turf";

type Line = readonly PitchSpot[];

interface PitchProps {
  label: string;
  /** From the attack down to the keeper. */
  rows: readonly Line[];
}

// More would leave each less than a thumb's width on the narrowest phone.
const MOST_IN_LINE = 5;
const NAME_AND_VALUE_WIDTH = 86;

function intoLines(row: Line): Line[] {
  const count = Math.ceil(row.length / MOST_IN_LINE);
  const length = Math.ceil(row.length / count);
  return Array.from({ length: count }, (_, index) =>
    row.slice(index * length, (index + 1) * length),
  );
}

export function Pitch({ label, rows }: PitchProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = (width - 2 * useGutter()) / fontScale;
  return (
    <YStack
      role="group"
      aria-label={label}
      justifyContent="space-around"
      gap={6}
      minHeight={268}
      paddingVertical={space.lg}
      paddingHorizontal={2}
      borderRadius={radius.feature}
      backgroundColor="$grass"
      overflow="hidden"
    >
      <Turf />
      {rows.flatMap(intoLines).map((line, index) => (
        <View key={index} style={{ flexDirection: "row", justifyContent: "center" }}>
          {line.map(({ key, player, ...spot }) => (
            <PitchToken
              key={key}
              {...spot}
              {...player}
              narrow={room / line.length < NAME_AND_VALUE_WIDTH}
            />
          ))}
        </View>
      ))}
    </YStack>
  );
}
