import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use, useEffect, useEffectEvent, useId } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PINNED_TEXT, Text } from "../basics/Text";
import { IconButton } from "../controls/IconButton";
import { KeyboardRoom } from "../layout/KeyboardRoom";
import { InColumnContext } from "../layout/use-gutter";
import { COLUMN_WIDTH, radius, space, TAP } from "../theme/measures";
import { useUi } from "../theme/ui-context";
import { ModalLayer } from "./ModalLayer";
import { OverlayHost } from "./OverlayHost";
import { OverlaysContext, useOverlayActions } from "./OverlayProvider";
import { Scrim } from "./Scrim";

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Turn off for a list, which takes the whole height and scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
}

const SHEET_WIDTH = COLUMN_WIDTH + 2 * space.page;

/** Rests on the bottom edge of a phone, and floats in the middle of a wider window. */
export function Sheet({
  open,
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const { labels } = useUi();
  const { raiseSheet } = useOverlayActions();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > SHEET_WIDTH;
  const id = useId();
  const { question, topSheet = id } = use(OverlaysContext);
  const close = useEffectEvent(onClose);
  useEffect(
    () => (open ? raiseSheet({ id, close: () => close() }) : undefined),
    [open, id, raiseSheet],
  );
  if (!open) return null;

  return (
    <ModalLayer title={title} onClose={onClose} covered={!!question || topSheet !== id}>
      <KeyboardRoom
        style={{ justifyContent: floats ? "center" : "flex-end", paddingTop: insets.top + TAP }}
      >
        <Scrim onPress={onClose} />
        <YStack
          width="100%"
          maxWidth={SHEET_WIDTH}
          alignSelf="center"
          flexShrink={1}
          flexGrow={scroll ? 0 : 1}
          paddingBottom={insets.bottom}
          borderTopLeftRadius={radius.feature}
          borderTopRightRadius={radius.feature}
          borderTopWidth={1}
          borderColor="$line"
          backgroundColor="$page"
          {...(floats && {
            marginBottom: insets.bottom + TAP,
            paddingBottom: 0,
            overflow: "hidden",
            borderWidth: 1,
            borderBottomLeftRadius: radius.feature,
            borderBottomRightRadius: radius.feature,
          })}
        >
          <XStack
            alignItems="center"
            paddingVertical={space.sm}
            paddingLeft={space.page}
            paddingRight={space.page - space.md}
          >
            <Text flex={1} variant="heading" role="heading" aria-level={2} {...PINNED_TEXT}>
              {title}
            </Text>
            <IconButton icon={X} label={labels.close} onPress={onClose} />
          </XStack>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: space.md,
                paddingHorizontal: space.page,
                paddingBottom: footer ? space.sm : space.page,
              }}
            >
              {children}
            </ScrollView>
          ) : (
            <YStack flex={1}>
              <InColumnContext value>{children}</InColumnContext>
            </YStack>
          )}
          {footer ? (
            <YStack gap={space.sm} paddingHorizontal={space.page} paddingVertical={space.lg}>
              {footer}
            </YStack>
          ) : null}
        </YStack>
      </KeyboardRoom>
      <OverlayHost sheet={id} />
    </ModalLayer>
  );
}
