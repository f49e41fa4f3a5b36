import { Icon, type LucideIcon, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";

/** Stands in a row where the others have a face. */
export function Emblem({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <YStack padding={9} borderRadius={18} backgroundColor="$navy">
      <Icon icon={icon} size={18} color="onNavy" />
    </YStack>
  );
}
