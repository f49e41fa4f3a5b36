import type { ReactNode } from "react";
import { KeyboardAvoidingView, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Ends above the keyboard, which may cover the room that its content leaves for the home bar. */
export function KeyboardRoom({ style, children }: ViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={[{ flex: 1 }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
