import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { ROW_HEIGHT, space } from "../theme/measures";
import { useColors } from "../theme/ui-context";
import { useTitleRoom } from "./use-title-room";

export interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  destructive?: boolean;
}

export interface RowProps extends RowContentProps {
  /** A control of its own, kept outside the row's tap so that buttons never nest. */
  control?: ReactNode;
  below?: ReactNode;
  onPress?: () => unknown;
  chevron?: boolean;
  highlight?: boolean;
  /** Makes the row a disclosure. */
  expanded?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  label?: string;
}

export const rowStyle: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: space.md,
  minHeight: ROW_HEIGHT,
  paddingHorizontal: space.lg,
  // Two lines of text still make a row of the least height.
  paddingVertical: 9,
};

// What an avatar or a date takes at the start of a row, and what an icon does.
const LEADING_WIDTH = 36 + space.md;
const ICON_WIDTH = 20 + space.md;

// Lists draw rows by the dozen, and a plain view costs a fraction of a Tamagui stack.
const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  // What stands beside the words moves beneath them, rather than break one of them.
  wrapping: { flexWrap: "wrap" },
  beside: { flex: 1, columnGap: space.md, rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  subtitle: { flexWrap: "wrap", columnGap: 6, rowGap: 3 },
  trailing: { marginLeft: "auto", justifyContent: "flex-end", gap: space.sm, flexShrink: 1 },
  control: { marginLeft: "auto", paddingRight: space.lg, paddingVertical: 6 },
  below: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, icon, leading, trailing, destructive } = props;
  const room = useTitleRoom(title);
  const words = (
    <View style={[styles.words, !!trailing && { flexBasis: room.width }]}>
      <Text variant="strong" color={destructive ? "$bad" : "$text"} numberOfLines={room.lines}>
        {title}
      </Text>
      {subtitle && typeof subtitle === "string" ? (
        <Text variant="caption">{subtitle}</Text>
      ) : (
        !!subtitle && <View style={[styles.line, styles.subtitle]}>{subtitle}</View>
      )}
    </View>
  );
  return (
    <>
      {icon && <Icon icon={icon} color={destructive ? "bad" : "muted"} />}
      {leading}
      {trailing ? (
        <View style={[styles.line, styles.wrapping, styles.beside]}>
          {words}
          <View style={[styles.line, styles.wrapping, styles.trailing]}>{trailing}</View>
        </View>
      ) : (
        words
      )}
    </>
  );
}

export function Row(props: RowProps): ReactNode {
  const { control, below, onPress, chevron, highlight, expanded, checked, label, ...shown } = props;
  const colors = useColors();
  const { width } = useTitleRoom(shown.title);
  const start = space.lg + (shown.leading ? LEADING_WIDTH : 0) + (shown.icon ? ICON_WIDTH : 0);
  const style = [
    rowStyle,
    control
      ? { flexGrow: 1, flexShrink: 1, flexBasis: start + width + space.sm, paddingRight: space.sm }
      : { flex: 1 },
  ];
  const content = (
    <>
      <RowContent {...shown} />
      {chevron && <Icon icon={ChevronRight} size={18} color="muted" />}
      {expanded !== undefined && <Icon icon={expanded ? ChevronUp : ChevronDown} size={18} />}
    </>
  );
  return (
    <View style={highlight && { backgroundColor: colors.own }}>
      <View style={[styles.line, !!control && styles.wrapping]}>
        {onPress ? (
          <Tappable
            role={checked === undefined ? "button" : "checkbox"}
            checked={checked}
            label={label}
            expanded={expanded}
            onPress={onPress}
            style={style}
          >
            {content}
          </Tappable>
        ) : (
          <View role={label ? "group" : undefined} aria-label={label} style={style}>
            {content}
          </View>
        )}
        {control ? <View style={[styles.line, styles.control]}>{control}</View> : null}
      </View>
      {below ? <View style={styles.below}>{below}</View> : null}
    </View>
  );
}
