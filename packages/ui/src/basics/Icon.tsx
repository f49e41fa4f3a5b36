import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/ui-context";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = "text",
  filled,
  label,
}: IconProps): ReactNode {
  const ink = useColors()[color];
  return (
    <View
      accessible={!!label}
      role={label ? "img" : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Glyph size={size} color={ink} fill={filled ? ink : "none"} />
    </View>
  );
});
