import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

/** For pointers only: the keyboard has Escape, and screen readers have the overlay's own button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <YStack aria-hidden position="absolute" inset={0} backgroundColor="$scrim" onPress={onPress} />
  );
}
