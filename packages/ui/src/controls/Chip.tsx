import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { memoControl } from "../basics/memo-control";
import { type Action, Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import type { ColorName, Tone } from "../theme/colors";
import { CONFINED_TEXT_SCALE, radius, space, TAP } from "../theme/measures";
import { useColors } from "../theme/ui-context";

interface ChipProps extends Action {
  selected?: boolean;
  /** The colour when selected; without one, the action colour. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  grow?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

function paint({ selected, tone }: ChipProps): Record<"ink" | "fill" | "edge", ColorName> {
  if (!selected) return { ink: "text", fill: "page", edge: "line" };
  if (tone) return { ink: tone, fill: `${tone}Fill`, edge: tone };
  return { ink: "onAction", fill: "action", edge: "action" };
}

export const Chip = memoControl(function Chip(props: ChipProps): ReactNode {
  const { label, onPress, selected, icon, iconOnly, grow, disabled } = props;
  const colors = useColors();
  const { ink, fill, edge } = paint(props);
  const style: ViewStyle = {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: TAP,
    maxWidth: "100%",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors[edge],
    backgroundColor: colors[fill],
    opacity: disabled ? 0.45 : 1,
  };

  return (
    <Tappable
      label={props.accessibilityLabel ?? label}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      hitSlop={2}
      style={[
        style,
        grow ? { flex: 1, padding: 2 } : { minWidth: TAP, paddingHorizontal: space.lg },
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      {!iconOnly && (
        <Text
          variant="control"
          color={`$${ink}`}
          textAlign="center"
          maxFontSizeMultiplier={grow ? CONFINED_TEXT_SCALE : undefined}
        >
          {label}
        </Text>
      )}
    </Tappable>
  );
});
