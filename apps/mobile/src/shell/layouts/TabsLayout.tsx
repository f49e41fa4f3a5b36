import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform } from "react-native";

import { withCrashBoundary } from "../CrashBoundary";
import { TabBar } from "./TabBar";

/** In a browser the other tabs only lie behind the open one, where the keyboard would reach them. */
function InertBehind({ children }: PropsWithChildren): ReactNode {
  const isOpen = useIsFocused();
  if (Platform.OS !== "web") return children;
  return (
    <div inert={!isOpen} style={{ display: "contents" }}>
      {children}
    </div>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={(tab) => <InertBehind>{withCrashBoundary(tab)}</InertBehind>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
