import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useRuntime } from "../state/runtime";
import { startAfresh } from "./navigation";

const REMEMBERED_FOR_MS = 24 * 60 * 60 * 1000;

/** Takes someone who has just signed in to where they were heading. */
export function Onward(): null {
  const { device, session } = useRuntime();

  useFocusEffect(
    useCallback(() => {
      const { destination } = device.getState();
      const { via } = session.getState();
      device.setState({ destination: null });
      session.setState({ via: undefined });
      const isRecent = destination && Date.now() - destination.savedAt < REMEMBERED_FOR_MS;
      startAfresh(isRecent ? destination.href : "/");
      if (via) router.push(via);
    }, [device, session]),
  );
  return null;
}
