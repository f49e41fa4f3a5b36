import { XStack } from "@tamagui/stacks";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { Text } from "../basics/Text";
import { radius } from "../theme/measures";
import { useUi } from "../theme/ui-context";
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

export function Stepper(props: StepperProps): ReactNode {
  const { label, value, onChange, min, max, step = 1, format = String, disabled } = props;
  const { labels } = useUi();
  // Rounded, so that steps of a tenth gather no floating-point dust.
  const move = (by: number): unknown =>
    onChange(Math.min(max, Math.max(min, Math.round((value + by) * 100) / 100)));

  return (
    <XStack
      role="group"
      aria-label={label}
      alignItems="center"
      justifyContent="space-between"
      borderWidth={1}
      borderColor="$line"
      borderRadius={radius.control}
      backgroundColor="$page"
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
    </XStack>
  );
}
