import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE, space } from "../theme/measures";
import { Button, type ButtonProps } from "./Button";

interface MainActionProps extends Pick<ButtonProps, "label" | "onPress" | "busy" | "icon"> {
  /** Why the action cannot be taken yet. It cannot be disabled without saying so. */
  blockedBy?: string | null;
}

export function MainAction({ blockedBy, ...button }: MainActionProps): ReactNode {
  return (
    <YStack gap={space.sm} aria-live="polite">
      {blockedBy ? (
        <Text variant="control" textAlign="center" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
          {blockedBy}
        </Text>
      ) : null}
      <Button {...button} disabled={!!blockedBy} />
    </YStack>
  );
}
