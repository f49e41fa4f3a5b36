import { useFocusEffect, useUnstableGlobalHref } from "expo-router";
import { useCallback, useRef } from "react";

import { useRuntime } from "../state/runtime";
import { startAfresh } from "./navigation";

/** Sends a stranger to sign in, and remembers where they were heading. */
export function ToEntrance({ entrance }: { entrance: string }): null {
  const { device, session } = useRuntime();
  const href = useUnstableGlobalHref();
  const hasLeft = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) return;
      hasLeft.current = true;
      // The screen that someone signed out from is no business of whoever signs in next.
      if (session.getState().ending === "chosen") session.setState({ ending: undefined });
      else if (href !== "/") device.setState({ destination: { href, savedAt: Date.now() } });
      startAfresh(entrance);
    }, [device, entrance, href, session]),
  );
  return null;
}
