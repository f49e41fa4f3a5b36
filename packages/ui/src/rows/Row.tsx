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

// Lists draw rows by the dozen, and a plain view costs a fraction of a Tamagui stack.
const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, gap: 2 },
  subtitle: { flexWrap: "wrap", columnGap: 6, rowGap: 3 },
  trailing: { flexWrap: "wrap", gap: space.sm, justifyContent: "flex-end", maxWidth: "42%" },
  withControl: { paddingRight: space.lg },
  below: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, icon, leading, trailing, destructive } = props;
  return (
    <>
      {icon && <Icon icon={icon} color={destructive ? "bad" : "muted"} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" color={destructive ? "$bad" : "$text"} numberOfLines={3}>
          {title}
        </Text>
        {subtitle && typeof subtitle === "string" ? (
          <Text variant="caption">{subtitle}</Text>
        ) : (
          !!subtitle && <View style={[styles.line, styles.subtitle]}>{subtitle}</View>
        )}
      </View>
      {trailing ? <View style={[styles.line, styles.trailing]}>{trailing}</View> : null}
    </>
  );
}

export function Row(props: RowProps): ReactNode {
  const { control, below, onPress, chevron, highlight, expanded, checked, label, ...shown } = props;
  const colors = useColors();
  const style = [rowStyle, { flex: 1 }];
  const content = (
    <>
      <RowContent {...shown} />
      {chevron && <Icon icon={ChevronRight} size={18} color="muted" />}
      {expanded !== undefined && <Icon icon={expanded ? ChevronUp : ChevronDown} size={18} />}
    </>
  );
  return (
    <View style={highlight && { backgroundColor: colors.own }}>
      <View style={[styles.line, !!control && styles.withControl]}>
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
        {control}
      </View>
      {below ? <View style={styles.below}>{below}</View> : null}
    </View>
  );
}
