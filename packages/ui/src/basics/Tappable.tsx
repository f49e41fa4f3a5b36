import type { ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "../theme/ui-context";
import { controlProps } from "./control-props";
import type { ControlState } from "./control-state";

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface TappableProps extends ControlState {
  /** The accessible name, where the text inside does not give one. */
  label?: string;
  onPress: () => unknown;
  disabled?: boolean;
  checked?: boolean;
  expanded?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable(props: TappableProps): ReactNode {
  const { role = "button", selected, onPress, style } = props;
  const focusRing = { outlineColor: useColors().text, outlineOffset: -2 };
  return (
    <Pressable
      role={role}
      aria-label={props.label}
      aria-checked={props.checked}
      aria-expanded={props.expanded}
      aria-busy={props.busy}
      disabled={props.disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [focusRing, style, pressed && { opacity: 0.6 }]}
      {...controlProps({ role, selected })}
    >
      {props.children}
    </Pressable>
  );
}
