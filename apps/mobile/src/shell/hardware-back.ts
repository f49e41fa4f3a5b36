import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

import { goBack } from "./navigation";

/** Left to itself, Android's Back closes the app from a screen that a link opened. */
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
