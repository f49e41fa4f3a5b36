import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "../theme/colors";
import { radius, space } from "../theme/measures";
import { useColors } from "../theme/ui-context";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone | "onNavy";
  icon?: LucideIcon;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    flexShrink: 1,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});

export const Badge = memo(function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone === "onNavy" ? colors.navyShade : colors[`${tone}Fill`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="tag" color={`$${tone}`}>
        {label}
      </Text>
    </View>
  );
});
