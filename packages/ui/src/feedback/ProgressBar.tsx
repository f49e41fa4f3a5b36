import { YStack } from "@tamagui/stacks";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: "action" | "bad";
}

export const ProgressBar = memo(function ProgressBar({
  label,
  value,
  max,
  tone = "action",
}: ProgressBarProps): ReactNode {
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <YStack borderRadius={4} backgroundColor="$track">
        <YStack height={8} width={`${percent}%`} borderRadius={4} backgroundColor={`$${tone}`} />
      </YStack>
    </View>
  );
});
