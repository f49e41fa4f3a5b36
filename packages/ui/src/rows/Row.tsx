import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Icon } from "../basics/Icon";
import { Tappable } from "../basics/Tappable";
import { Text } from "../basics/Text";
import { Wrap } from "../layout/Wrap";
import { ROW_HEIGHT, space } from "../theme/measures";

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

export function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, icon, leading, trailing, destructive } = props;
  return (
    <>
      {icon && <Icon icon={icon} color={destructive ? "bad" : "muted"} />}
      {leading}
      <YStack flex={1} gap={2}>
        <Text variant="strong" color={destructive ? "$bad" : "$text"} numberOfLines={3}>
          {title}
        </Text>
        {subtitle && typeof subtitle === "string" ? (
          <Text variant="caption">{subtitle}</Text>
        ) : (
          !!subtitle && (
            <Wrap columnGap={6} rowGap={3}>
              {subtitle}
            </Wrap>
          )
        )}
      </YStack>
      {trailing ? (
        <Wrap justifyContent="flex-end" maxWidth="42%">
          {trailing}
        </Wrap>
      ) : null}
    </>
  );
}

export function Row(props: RowProps): ReactNode {
  const { control, below, onPress, chevron, highlight, expanded, checked, label, ...shown } = props;
  const style = [rowStyle, { flex: 1 }];
  const content = (
    <>
      <RowContent {...shown} />
      {chevron && <Icon icon={ChevronRight} size={18} color="muted" />}
      {expanded !== undefined && <Icon icon={expanded ? ChevronUp : ChevronDown} size={18} />}
    </>
  );
  return (
    <YStack backgroundColor={highlight ? "$own" : "transparent"}>
      <XStack alignItems="center" paddingRight={control ? space.lg : 0}>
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
      </XStack>
      {below ? (
        <YStack gap={space.sm} paddingHorizontal={space.lg} paddingBottom={space.lg}>
          {below}
        </YStack>
      ) : null}
    </YStack>
  );
}
