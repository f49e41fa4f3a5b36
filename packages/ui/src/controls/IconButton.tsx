import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { Mark } from "../basics/Mark";
import { memoControl } from "../basics/memo-control";
import { type Action, Tappable } from "../basics/Tappable";
import type { ColorName } from "../theme/colors";
import { TAP } from "../theme/measures";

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

const target: ViewStyle = {
  width: TAP,
  height: TAP,
  borderRadius: TAP / 2,
  alignItems: "center",
  justifyContent: "center",
};

/** The face of an icon button, for a row that is tapped as a whole. */
export const IconDisc = memo(function IconDisc({
  icon,
  variant = "plain",
  color,
  size = 22,
}: IconDiscProps): ReactNode {
  return (
    <YStack
      width={36}
      height={36}
      borderRadius={18}
      alignItems="center"
      justifyContent="center"
      borderColor="$edge"
      borderWidth={variant === "outlined" ? 1 : 0}
      backgroundColor={variant === "filled" ? "$action" : "transparent"}
    >
      <Icon icon={icon} size={size} color={variant === "filled" ? "onAction" : color} />
    </YStack>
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
      style={[target, disabled && { opacity: 0.35 }]}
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
