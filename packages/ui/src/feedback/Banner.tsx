import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { type Action, Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { IconButton } from "../controls/IconButton";
import type { Tone } from "../theme/colors";
import { CONFINED_TEXT_SCALE, radius, space, TAP } from "../theme/measures";
import { useUi } from "../theme/ui-context";
import { toneIcons } from "./tone-icons";

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => unknown;
  /** It never scrolls away, so its text may not grow to fill the screen. */
  pinned?: boolean;
}

const actionTarget: ViewStyle = {
  alignSelf: "flex-start",
  justifyContent: "center",
  minWidth: TAP,
  minHeight: TAP,
  paddingVertical: space.lg,
  marginTop: -space.sm,
  marginBottom: -12,
};

export function Banner({
  tone = "info",
  title,
  message,
  icon,
  action,
  onDismiss,
  pinned,
}: BannerProps): ReactNode {
  const { labels } = useUi();
  const ink = {
    color: `$${tone}`,
    maxFontSizeMultiplier: pinned ? CONFINED_TEXT_SCALE : undefined,
  } as const;
  return (
    <XStack
      role={tone === "bad" ? "alert" : "status"}
      borderRadius={radius.card}
      backgroundColor={`$${tone}Fill`}
    >
      <XStack flex={1} gap={space.md} padding={space.lg} paddingRight={onDismiss ? 0 : space.lg}>
        <Icon icon={icon ?? toneIcons[tone]} size={18} color={tone} />
        <YStack flex={1} gap={2}>
          {title ? (
            <Text variant="strong" fontFamily="$bold" {...ink}>
              {title}
            </Text>
          ) : null}
          <Text fontSize={13} lineHeight={18} {...ink}>
            {message}
          </Text>
          {action && (
            <Tappable {...action} style={actionTarget}>
              <Text variant="control" fontFamily="$bold" {...ink} textDecorationLine="underline">
                {action.label}
              </Text>
            </Tappable>
          )}
        </YStack>
      </XStack>
      {onDismiss && (
        <IconButton icon={X} size={18} color={tone} label={labels.dismiss} onPress={onDismiss} />
      )}
    </XStack>
  );
}
