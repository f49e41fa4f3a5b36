import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

import { goBack } from "./navigation";

/** Makes Android's Back lead where the arrow in the screen's header does. */
export function useHardwareBack(fallback?: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        goBack(fallback);
        return true;
      });
      return () => subscription.remove();
    }, [fallback]),
  );
}
