import { XStack, YStack } from "@tamagui/stacks";
import { memo, type ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { radius, TAP } from "../theme/measures";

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

interface PillProps {
  label: string;
  chosen: boolean;
  disabled?: boolean;
}

const Pill = memo(function Pill({ label, chosen, disabled }: PillProps): ReactNode {
  return (
    <YStack
      flexGrow={1}
      justifyContent="center"
      paddingHorizontal={3}
      borderRadius={radius.control - 2}
      backgroundColor={chosen ? "$page" : "transparent"}
    >
      <Text variant="control" textAlign="center" color={chosen && !disabled ? "$text" : "$muted"}>
        {label}
      </Text>
    </YStack>
  );
});

export function Segmented<const Value extends string | number>(
  props: SegmentedProps<Value>,
): ReactNode {
  const { label, options, value, onChange, disabled } = props;
  const tabs = props.kind === "tabs";
  // Nearly equal shares, which give way to a long word and wrap before they clip it.
  const segment: ViewStyle = {
    flexGrow: 1,
    minWidth: `${84 / options.length}%`,
    minHeight: TAP,
    padding: 3,
    borderRadius: radius.control,
  };

  return (
    <XStack
      role={tabs ? "tablist" : "radiogroup"}
      aria-label={label}
      flexWrap="wrap"
      borderRadius={radius.control}
      backgroundColor="$track"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            label={option.label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={segment}
            {...(tabs ? { role: "tab", selected: chosen } : { role: "radio", checked: chosen })}
          >
            <Pill label={option.label} chosen={chosen} disabled={disabled} />
          </Tappable>
        );
      })}
    </XStack>
  );
}
