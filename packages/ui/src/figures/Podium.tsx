import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Avatar, type Person } from "../basics/Avatar";
import { Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { Wrap } from "../layout/Wrap";
import { CONFINED_TEXT_SCALE, radius, space } from "../theme/measures";

interface Place extends Person {
  rank: number;
  value: string;
  onPress?: () => unknown;
}

const STEPS = [
  { index: 1, medal: "silver", rise: 23, avatar: 48 },
  { index: 0, medal: "gold", rise: 43, avatar: 60 },
  { index: 2, medal: "bronze", rise: 11, avatar: 48 },
] as const;

const column: ViewStyle = { flex: 1, alignItems: "center", gap: space.xs };
const confined = { maxFontSizeMultiplier: CONFINED_TEXT_SCALE };
const roundTop = { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control };

/** On one line or two. Each is cut short if it must be, which reads better than a split word. */
function Name({ name }: { name: string }): ReactNode {
  const [first, ...others] = name.split(" ");
  return (
    <Wrap justifyContent="center" gap={0} columnGap={space.xs} maxWidth="100%">
      {[first, others.join(" ")].filter(Boolean).map((part, index) => (
        <Text key={index} variant="control" numberOfLines={1} {...confined}>
          {part}
        </Text>
      ))}
    </Wrap>
  );
}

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
      <Name name={place.name} />
      <YStack alignSelf="stretch" paddingTop={4} backgroundColor={`$${step.medal}`} {...roundTop}>
        <YStack
          alignItems="center"
          paddingTop={space.sm}
          paddingBottom={step.rise}
          backgroundColor="$navy"
          {...roundTop}
        >
          <Text variant="heading" color="$onNavy" {...confined}>
            {place.rank}
          </Text>
          <Text variant="label" color="$onNavy" {...confined}>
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
