import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../theme/measures";
import { useColors } from "../theme/ui-context";
import { KeyboardRoom } from "./KeyboardRoom";
import { useGutter } from "./use-gutter";
import { type Refresh, useRefreshControl } from "./use-refresh-control";

export interface ScreenProps {
  header?: ReactNode;
  /** Stays under the header while the body scrolls. */
  top?: ReactNode;
  footer?: ReactNode;
  /** The tab bar already clears the home indicator. */
  inTabs?: boolean;
  onRefresh?: Refresh;
  /** Turn off for a body that scrolls and pads itself. */
  scroll?: boolean;
  centered?: boolean;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { header, top, footer, inTabs, scroll = true, centered, children } = props;
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const refreshControl = useRefreshControl(props.onRefresh);

  return (
    <KeyboardRoom style={{ backgroundColor: useColors().page }}>
      <YStack
        role="main"
        flex={1}
        paddingTop={insets.top}
        paddingBottom={inTabs ? 0 : insets.bottom}
      >
        <YStack paddingHorizontal={gutter}>
          {header}
          {top ? (
            <YStack gap={space.sm} paddingBottom={space.md}>
              {top}
            </YStack>
          ) : null}
        </YStack>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={{ flex: 1 }}
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: centered ? "center" : "flex-start",
              gap: space.md,
              paddingHorizontal: gutter,
              paddingTop: header ? 0 : space.page,
              paddingBottom: space.page,
            }}
          >
            {children}
          </ScrollView>
        ) : (
          <YStack flex={1}>{children}</YStack>
        )}
        {footer ? (
          <YStack
            gap={space.sm}
            paddingHorizontal={gutter}
            paddingTop={space.md}
            paddingBottom={space.lg}
            borderTopWidth={1}
            borderColor="$line"
          >
            {footer}
          </YStack>
        ) : null}
      </YStack>
    </KeyboardRoom>
  );
}
