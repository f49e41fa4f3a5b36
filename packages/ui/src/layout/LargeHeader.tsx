import { XStack, YStack } from "@tamagui/stacks";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { type Action, Tappable } from "../basics/Tappable";
import { PINNED_TEXT, Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE, space, TAP } from "../theme/measures";

interface LargeHeaderProps {
  title: string;
  overline?: ReactNode;
  trailing?: ReactNode;
}

export function LargeHeader({ title, overline, trailing }: LargeHeaderProps): ReactNode {
  return (
    <XStack alignItems="center" gap={space.md}>
      <YStack flex={1} paddingTop={16} paddingBottom={12}>
        {typeof overline === "string" ? (
          <Text variant="caption" {...PINNED_TEXT}>
            {overline}
          </Text>
        ) : (
          overline
        )}
        <Text variant="title" role="heading" aria-level={1}>
          {title}
        </Text>
      </YStack>
      <XStack alignItems="center" marginRight={-space.md} paddingTop={space.xs}>
        {trailing}
      </XStack>
    </XStack>
  );
}

// One line of small text, whose target reaches over the title to be a thumb high.
const overlineTarget: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  alignSelf: "flex-start",
  gap: space.xs,
  maxWidth: "100%",
  minHeight: TAP,
  paddingVertical: 13,
  marginVertical: -14,
  zIndex: 1,
};

export function Overline({ text, label, onPress }: Action & { text: string }): ReactNode {
  return (
    <Tappable label={label} onPress={onPress} style={overlineTarget}>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
        {text}
      </Text>
      <Icon icon={ChevronDown} size={14} color="muted" />
    </Tappable>
  );
}
