import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "../theme/ui-context";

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
  const colors = useColors();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ borderRadius: 4, backgroundColor: colors.track }}
    >
      <View
        style={{ height: 8, width: `${percent}%`, borderRadius: 4, backgroundColor: colors[tone] }}
      />
    </View>
  );
});
