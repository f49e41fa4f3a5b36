import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { memoControl } from "../basics/memo-control";
import { type Action, Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { CONFINED_TEXT_SCALE, radius, TAP } from "../theme/measures";

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => unknown;
  /** Tabs switch what the screen shows; radios choose a value. */
  kind?: "radio" | "tabs";
  disabled?: boolean;
}

interface SegmentProps extends Action {
  /** How many segments share the line. */
  among: number;
  isTab: boolean;
  chosen: boolean;
  disabled?: boolean;
}

const Segment = memoControl(function Segment(props: SegmentProps): ReactNode {
  const { label, onPress, among, isTab, chosen, disabled } = props;
  // Nearly equal shares, which give way to a long word and wrap before they clip it.
  const segment: ViewStyle = {
    flexGrow: 1,
    minWidth: `${84 / among}%`,
    minHeight: TAP,
    padding: 3,
    borderRadius: radius.control,
  };
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={segment}
      {...(isTab ? { role: "tab", selected: chosen } : { role: "radio", checked: chosen })}
    >
      <YStack
        flexGrow={1}
        justifyContent="center"
        paddingHorizontal={3}
        borderRadius={radius.control - 2}
        backgroundColor={chosen ? "$page" : "transparent"}
      >
        <Text
          variant="control"
          textAlign="center"
          color={chosen && !disabled ? "$text" : "$muted"}
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
        >
          {label}
        </Text>
      </YStack>
    </Tappable>
  );
});

export function Segmented<const Value extends string | number>(
  props: SegmentedProps<Value>,
): ReactNode {
  const { label, options, value, onChange, disabled } = props;
  const tabs = props.kind === "tabs";

  return (
    <XStack
      role={tabs ? "tablist" : "radiogroup"}
      aria-label={label}
      flexWrap="wrap"
      borderRadius={radius.control}
      backgroundColor="$track"
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          among={options.length}
          isTab={tabs}
          chosen={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </XStack>
  );
}
