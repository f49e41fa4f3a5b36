import { LIMITS } from "@fantamates/domain/rules/limits";
import { Stepper, Text, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";

interface CounterProps {
  label: string;
  /** Null until someone has entered it. */
  value: number | null;
  onChange: (value: number) => void;
}

const NOT_ENTERED = -1;

export function Counter({ label, value, onChange }: CounterProps): ReactNode {
  return (
    <YStack flexGrow={1} flexBasis={102} gap={2} justifyContent="flex-end">
      <Text variant="caption" textAlign="center" numberOfLines={2}>
        {label}
      </Text>
      <Stepper
        label={label}
        value={value ?? NOT_ENTERED}
        min={0}
        max={LIMITS.counter}
        format={(count) => (count === NOT_ENTERED ? "?" : String(count))}
        onChange={onChange}
      />
    </YStack>
  );
}
