import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { type Action, Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { fontFamily } from "../theme/config";
import { CONTROL_HEIGHT, radius, space } from "../theme/measures";

export const inputStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  paddingLeft: space.lg,
  paddingRight: space.md,
  fontFamily: fontFamily.medium,
  // Safari on iOS zooms the page into any input with smaller text.
  fontSize: 16,
  // The box around the input draws the focus ring.
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;

interface InputBoxProps {
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

export function InputBox({ focused, invalid, disabled, children }: InputBoxProps): ReactNode {
  const accent = invalid ? "$bad" : "$action";
  return (
    <XStack
      alignItems="center"
      minHeight={CONTROL_HEIGHT}
      borderRadius={radius.control}
      borderWidth={1}
      borderColor={focused || invalid ? accent : "$line"}
      outlineStyle="solid"
      outlineColor={accent}
      outlineWidth={focused ? 1 : 0}
      backgroundColor={disabled ? "$track" : "$card"}
    >
      {children}
    </XStack>
  );
}

interface InputButtonProps extends Action {
  text?: string;
  placeholder?: string;
  icon: LucideIcon;
  expanded: boolean;
  disabled?: boolean;
}

const buttonStyle: ViewStyle = {
  flex: 1,
  alignSelf: "stretch",
  flexDirection: "row",
  alignItems: "center",
  gap: space.sm,
  paddingHorizontal: space.lg,
  borderRadius: radius.control,
};

/** Stands in an input's box where the value is chosen, not typed. */
export function InputButton({
  label,
  text,
  placeholder,
  icon,
  ...button
}: InputButtonProps): ReactNode {
  return (
    <Tappable label={text ? `${label}: ${text}` : label} style={buttonStyle} {...button}>
      <Text
        flex={1}
        fontSize={inputStyle.fontSize}
        color={text && !button.disabled ? "$text" : "$muted"}
      >
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} size={18} color="muted" />
    </Tappable>
  );
}
