import { Text } from "@fantamates/ui";
import type { ReactNode } from "react";

export function Eyebrow({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" color="$onNavy" textTransform="uppercase" letterSpacing={0.4}>
      {children}
    </Text>
  );
}
