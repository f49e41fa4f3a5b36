import { COLUMN_WIDTH, Icon, ROW_HEIGHT, Tappable, Text, XStack } from "@fantamates/ui";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUser from "lucide-react-native/icons/circle-user";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Shirt from "lucide-react-native/icons/shirt";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";

import { useChosenMembership } from "../../data/me";

const TABS = [
  { name: "index", title: "matches", icon: Shirt },
  { name: "leaderboard", title: "leaderboard", icon: Trophy },
  { name: "calendar", title: "calendar", icon: CalendarDays },
  { name: "profile", title: "profile", icon: CircleUser },
  { name: "manage", title: "manage", icon: ClipboardList },
] as const;

// Each tab starts from its label's width, so that the longest still fits a 320-point phone.
const tabStyle: ViewStyle = {
  flexGrow: 1,
  flexShrink: 1,
  minWidth: 56,
  minHeight: ROW_HEIGHT + 3,
  alignItems: "center",
  justifyContent: "center",
  gap: 3,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const membership = useChosenMembership();
  if (!membership) return null;

  const { isAdmin } = membership.member;
  const current = state.routes[state.index]?.name;

  return (
    <XStack
      role="navigation"
      justifyContent="center"
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$line"
      backgroundColor="$page"
    >
      <XStack role="tablist" flex={1} maxWidth={COLUMN_WIDTH}>
        {TABS.filter(({ name }) => isAdmin || name !== "manage").map(({ name, title, icon }) => {
          const label = t(`common.tabs.${title}`);
          const color = name === current ? "action" : "muted";
          return (
            <Tappable
              key={name}
              role="tab"
              label={label}
              selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={tabStyle}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text
                variant="micro"
                color={`$${color}`}
                fontFamily="$semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </XStack>
    </XStack>
  );
}
