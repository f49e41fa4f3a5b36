import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { toneIcons } from "../feedback/tone-icons";
import { useGutter } from "../layout/use-gutter";
import { radius, space } from "../theme/measures";
import type { Notice } from "./OverlayProvider";

// Clears the tab bar, and a footer's main action.
const LIFT = 84;

export function Toast({ notice }: { notice?: Notice }): ReactNode {
  const gutter = useGutter();
  return (
    <YStack
      aria-live="polite"
      pointerEvents="none"
      position="absolute"
      left={gutter}
      right={gutter}
      bottom={useSafeAreaInsets().bottom + LIFT}
      alignItems="center"
    >
      {notice && (
        <XStack
          alignItems="center"
          gap={space.md}
          maxWidth="100%"
          paddingVertical={space.lg}
          paddingHorizontal={space.page}
          borderRadius={radius.card}
          backgroundColor="$text"
          boxShadow="0 4px 14px rgba(0, 0, 0, 0.25)"
        >
          <Icon icon={toneIcons[notice.tone]} size={18} color={`${notice.tone}Fill`} />
          <Text variant="strong" color="$page">
            {notice.text}
          </Text>
        </XStack>
      )}
    </YStack>
  );
}
