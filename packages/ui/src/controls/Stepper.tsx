import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../basics/Text";
import { radius } from "../theme/measures";
import { useColors, useUi } from "../theme/ui-context";
import { IconButton } from "./IconButton";

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => unknown;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  disabled?: boolean;
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

export function Stepper(props: StepperProps): ReactNode {
  const { label, value, onChange, min, max, step = 1, format = String, disabled } = props;
  const { labels } = useUi();
  const { line, page } = useColors();
  // Rounded, so that steps of a tenth gather no floating-point dust.
  const move = (by: number): unknown =>
    onChange(Math.min(max, Math.max(min, Math.round((value + by) * 100) / 100)));

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, { borderColor: line, backgroundColor: page }]}
    >
      <IconButton
        icon={Minus}
        size={16}
        label={labels.decrease(label)}
        disabled={disabled || value <= min}
        onPress={() => move(-step)}
      />
      <Text
        variant="strong"
        fontFamily="$bold"
        textAlign="center"
        minWidth={22}
        flexShrink={0}
        marginHorizontal={-5}
        pointerEvents="none"
        aria-live="polite"
      >
        {format(value)}
      </Text>
      <IconButton
        icon={Plus}
        size={16}
        label={labels.increase(label)}
        disabled={disabled || value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}
