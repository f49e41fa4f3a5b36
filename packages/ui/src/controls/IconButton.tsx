import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../basics/Icon";
import { Mark } from "../basics/Mark";
import { memoControl } from "../basics/memo-control";
import { type Action, Tappable } from "../basics/Tappable";
import type { ColorName } from "../theme/colors";
import { TAP } from "../theme/measures";
import { useColors } from "../theme/ui-context";

interface IconDiscProps {
  icon: LucideIcon;
  variant?: "plain" | "filled" | "outlined";
  color?: ColorName;
  size?: number;
}

interface IconButtonProps extends Action, IconDiscProps {
  count?: number;
  disabled?: boolean;
}

const MOST_COUNTED = 99;

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  target: { width: TAP, height: TAP, borderRadius: TAP / 2 },
  disc: { width: 36, height: 36, borderRadius: 18 },
});

/** The face of an icon button, for a row that is tapped as a whole. */
export const IconDisc = memo(function IconDisc({
  icon,
  variant = "plain",
  color,
  size = 22,
}: IconDiscProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.centred,
        styles.disc,
        variant === "outlined" && { borderWidth: 1, borderColor: colors.edge },
        variant === "filled" && { backgroundColor: colors.action },
      ]}
    >
      <Icon icon={icon} size={size} color={variant === "filled" ? "onAction" : color} />
    </View>
  );
});

export const IconButton = memoControl(function IconButton({
  label,
  onPress,
  count = 0,
  disabled,
  ...face
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.centred, styles.target, disabled && { opacity: 0.35 }]}
    >
      <IconDisc {...face} />
      {count > 0 && (
        <Mark
          alert
          size={17}
          text={count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count)}
          style={{ position: "absolute", top: 3, right: 3 }}
        />
      )}
    </Tappable>
  );
});
