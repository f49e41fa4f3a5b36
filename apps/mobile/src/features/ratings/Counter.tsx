import { LIMITS } from "@fantamates/domain/rules/limits";
import { Stepper, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface CounterProps {
  label: string;
  /** Null until someone has entered it. */
  value: number | null;
  onChange: (value: number) => void;
}

const NOT_ENTERED = -1;

const styles = StyleSheet.create({
  counter: { flexGrow: 1, flexBasis: 102, gap: 2, justifyContent: "flex-end" },
});

export function Counter({ label, value, onChange }: CounterProps): ReactNode {
  return (
    <View style={styles.counter}>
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
    </View>
  );
}
