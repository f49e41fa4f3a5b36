import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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

// The target reaches into the gaps at its sides, as `hitSlop` would if browsers had it.
const REACH = 2;

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    marginHorizontal: -REACH,
    paddingHorizontal: REACH,
    borderRadius: radius.control,
  },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: TAP,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  share: { flex: 1 },
  tight: { padding: 2 },
  roomy: { minWidth: TAP, paddingHorizontal: space.lg },
});

export const Chip = memoControl(function Chip(props: ChipProps): ReactNode {
  const { label, onPress, selected, icon, iconOnly, grow, disabled } = props;
  const colors = useColors();
  const { ink, fill, edge } = paint(props);
  const painted = {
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
      style={[styles.target, grow && styles.share]}
    >
      <View style={[styles.face, grow ? styles.tight : styles.roomy, painted]}>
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
      </View>
    </Tappable>
  );
});
