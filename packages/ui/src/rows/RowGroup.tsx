import { YStack } from "@tamagui/stacks";
import { Children, type ReactNode } from "react";

import { Surface } from "../layout/Card";

/** Each divider overlaps what is above it, so a row that renders nothing leaves no double line. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Surface overflow="hidden">
      {Children.map(children, (row) =>
        row ? (
          <YStack marginTop={-1} borderTopWidth={1} borderColor="$line">
            {row}
          </YStack>
        ) : null,
      )}
    </Surface>
  );
}
