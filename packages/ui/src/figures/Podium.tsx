import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Avatar, type Person } from "../basics/Avatar";
import { Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { radius, space } from "../theme/measures";

interface Place extends Person {
  rank: number;
  value: string;
  onPress?: () => unknown;
}

const STEPS = [
  { index: 1, medal: "silver", height: 68, avatar: 48 },
  { index: 0, medal: "gold", height: 88, avatar: 60 },
  { index: 2, medal: "bronze", height: 56, avatar: 48 },
] as const;

const column: ViewStyle = { flex: 1, alignItems: "center", gap: space.xs };
const roundTop = { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control };

function Step({ place, step }: { place?: Place; step: (typeof STEPS)[number] }): ReactNode {
  const figure = place && (
    <>
      <Avatar
        id={place.id}
        name={place.name}
        uri={place.uri}
        size={step.avatar}
        ring={step.medal}
      />
      <Text variant="control" textAlign="center" numberOfLines={2}>
        {place.name}
      </Text>
      <YStack alignSelf="stretch" paddingTop={4} backgroundColor={`$${step.medal}`} {...roundTop}>
        <YStack
          alignItems="center"
          minHeight={step.height}
          padding={space.sm}
          backgroundColor="$navy"
          {...roundTop}
        >
          <Text variant="heading" color="$onNavy">
            {place.rank}
          </Text>
          <Text variant="label" color="$onNavy">
            {place.value}
          </Text>
        </YStack>
      </YStack>
    </>
  );
  if (!place?.onPress) return <View style={column}>{figure}</View>;
  return (
    <Tappable onPress={place.onPress} style={column}>
      {figure}
    </Tappable>
  );
}

/** Takes the places from first to third, and stands the winner in the middle. */
export function Podium({ places }: { places: readonly Place[] }): ReactNode {
  return (
    <XStack alignItems="flex-end" gap={space.sm}>
      {STEPS.map((step) => (
        <Step key={step.medal} step={step} place={places[step.index]} />
      ))}
    </XStack>
  );
}
