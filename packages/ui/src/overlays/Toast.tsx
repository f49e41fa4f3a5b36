import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { toneIcons } from "../feedback/tone-icons";
import { useGutter } from "../layout/use-gutter";
import { CONFINED_TEXT_SCALE, radius, space, TAP } from "../theme/measures";
import type { Notice } from "./OverlayProvider";

/** Lies over the title, where it hides no footer and the keyboard cannot hide it. */
export function Toast({ notice }: { notice?: Notice }): ReactNode {
  const clearOfBack = useGutter() + TAP - space.md;
  return (
    <YStack
      aria-live="polite"
      pointerEvents="none"
      position="absolute"
      left={clearOfBack}
      right={clearOfBack}
      top={useSafeAreaInsets().top + space.lg}
    >
      {notice && (
        <XStack
          alignItems="center"
          gap={space.md}
          padding={space.lg}
          borderRadius={radius.card}
          backgroundColor="$text"
          boxShadow="0 4px 14px rgba(0, 0, 0, 0.25)"
        >
          <Icon icon={toneIcons[notice.tone]} size={18} color={`${notice.tone}Fill`} />
          <Text variant="strong" color="$page" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
            {notice.text}
          </Text>
        </XStack>
      )}
    </YStack>
  );
}
