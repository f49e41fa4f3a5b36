import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { withCrashBoundary } from "../CrashBoundary";
import { TabBar } from "./TabBar";

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={withCrashBoundary}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
