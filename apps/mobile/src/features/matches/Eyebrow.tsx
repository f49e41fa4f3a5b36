import { Text } from "@fantamates/ui";
import type { ComponentProps, ReactNode } from "react";

export function Eyebrow(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="label"
      color="$onNavy"
      textTransform="uppercase"
      letterSpacing={0.4}
      {...props}
    />
  );
}
