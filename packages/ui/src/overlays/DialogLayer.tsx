import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from "react-native";

import { type LayerProps, ModalLayer } from "./ModalLayer";

function PlainLayer({ title, onClose, children }: LayerProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * iOS opens or closes one modal at a time and drops the other. A question often comes as a sheet
 * closes, or closes a sheet with its answer, so there it is a plain view over everything else.
 */
export const DialogLayer = Platform.OS === "ios" ? PlainLayer : ModalLayer;
