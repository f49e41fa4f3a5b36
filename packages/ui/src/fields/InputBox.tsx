import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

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

interface ChosenProps {
  text?: string;
  placeholder?: string;
  icon: LucideIcon;
  disabled?: boolean;
}

function Chosen({ text, placeholder, icon, disabled }: ChosenProps): ReactNode {
  return (
    <>
      <Text flex={1} fontSize={inputStyle.fontSize} color={text && !disabled ? "$text" : "$muted"}>
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} size={18} color="muted" />
    </>
  );
}

interface InputButtonProps extends Action, ChosenProps {
  expanded: boolean;
}

const chosenStyle: ViewStyle = {
  flex: 1,
  alignSelf: "stretch",
  flexDirection: "row",
  alignItems: "center",
  gap: space.sm,
  paddingHorizontal: space.lg,
  borderRadius: radius.control,
};

/** Stands in an input's box where the value is chosen, not typed. */
export function InputButton({ label, onPress, expanded, ...chosen }: InputButtonProps): ReactNode {
  return (
    <Tappable
      label={chosen.text ? `${label}: ${chosen.text}` : label}
      expanded={expanded}
      disabled={chosen.disabled}
      onPress={onPress}
      style={chosenStyle}
    >
      <Chosen {...chosen} />
    </Tappable>
  );
}

/** Shows a value over the input that holds it, which still takes the taps and the focus. */
export function InputCover(chosen: ChosenProps): ReactNode {
  return (
    <View aria-hidden style={[chosenStyle, StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Chosen {...chosen} />
    </View>
  );
}
