import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, type ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { memoControl } from "../basics/memo-control";
import { type Action, Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import type { ColorName } from "../theme/colors";
import { CONFINED_TEXT_SCALE, CONTROL_HEIGHT, radius, space, TAP } from "../theme/measures";
import { useColors } from "../theme/ui-context";

interface Paint {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const paints = {
  primary: { ink: "onAction", fill: "action" },
  secondary: { ink: "text", fill: "page", edge: "line" },
  quiet: { ink: "action" },
  destructive: { ink: "bad" },
  danger: { ink: "onNavy", fill: "alert" },
  onNavy: { ink: "navyInk", fill: "onNavy" },
} satisfies Record<string, Paint>;

export interface ButtonProps extends Action {
  variant?: keyof typeof paints;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  grow?: boolean;
  accessibilityLabel?: string;
}

function greyedOut({ fill }: Paint): Paint {
  return { ink: "muted", fill: fill && "track" };
}

export const Button = memoControl(function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, busy, disabled, compact, grow } = props;
  const colors = useColors();
  const { ink, fill, edge }: Paint = disabled ? greyedOut(paints[variant]) : paints[variant];
  const style: ViewStyle = {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: compact ? space.xs : space.sm,
    minWidth: TAP,
    maxWidth: "100%",
    minHeight: compact || !fill ? TAP : CONTROL_HEIGHT,
    paddingHorizontal: fill ? space.lg : 0,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: edge ? 1 : 0,
    borderColor: edge && colors[edge],
    backgroundColor: fill && colors[fill],
  };

  return (
    <Tappable
      label={props.accessibilityLabel ?? label}
      onPress={onPress}
      busy={busy}
      disabled={disabled || busy}
      style={[style, grow && { flex: 1 }]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
      {icon && !busy && <Icon icon={icon} size={compact ? 16 : 18} color={ink} />}
      <Text
        variant={compact ? "control" : "strong"}
        fontFamily="$bold"
        color={`$${ink}`}
        textAlign="center"
        maxFontSizeMultiplier={compact || grow ? CONFINED_TEXT_SCALE : undefined}
      >
        {label}
      </Text>
    </Tappable>
  );
});
