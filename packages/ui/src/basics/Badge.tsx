import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";

import type { Tone } from "../theme/colors";
import { radius, space } from "../theme/measures";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone | "onNavy";
  icon?: LucideIcon;
}

export const Badge = memo(function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactNode {
  return (
    <XStack
      alignItems="center"
      gap={space.xs}
      flexShrink={1}
      maxWidth="100%"
      paddingHorizontal={6}
      paddingVertical={3}
      borderRadius={radius.badge}
      backgroundColor={tone === "onNavy" ? "$navyShade" : `$${tone}Fill`}
    >
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="tag" color={`$${tone}`}>
        {label}
      </Text>
    </XStack>
  );
});
