import { usePathname } from "expo-router";
import { useEffectEvent, useLayoutEffect } from "react";
import { BackHandler } from "react-native";

import { goBack } from "./navigation";

/** Where the app opens for a member, a stranger, and someone with no team. */
const FIRST_SCREENS = ["/", "/sign-in", "/start"];

/** Android's Back leaves the app only from its first screen, whichever one a link opened. */
export function BackBeforeExit(): null {
  const pathname = usePathname();
  const stepBack = useEffectEvent((): boolean => {
    if (FIRST_SCREENS.includes(pathname)) return false;
    goBack();
    return true;
  });

  // The last listener is asked first, so this one is added before any screen adds its own.
  useLayoutEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => stepBack());
    return () => subscription.remove();
  }, []);
  return null;
}
