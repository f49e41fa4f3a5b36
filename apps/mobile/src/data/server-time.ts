import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "../state/runtime";

// Timers stand still while a phone sleeps, so no wait is trusted for long.
const LONGEST_WAIT_MS = 1000;

export function useClockOffset(): number {
  return useStore(useRuntime().device, (device) => device.clockOffsetMs);
}

/** Tells the server's time, however wrong this device's clock is. */
export function useServerClock(): () => Date {
  const offsetMs = useClockOffset();
  return useCallback(() => new Date(Date.now() + offsetMs), [offsetMs]);
}

export function useServerNow(everyMs = 1000): Date {
  const clock = useServerClock();
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const tick = (): void => setNow(clock());
    const timers = [setTimeout(tick), setInterval(tick, everyMs)] as const;
    return () => {
      clearTimeout(timers[0]);
      clearInterval(timers[1]);
    };
  }, [clock, everyMs]);
  return now;
}

/** Whether the server's clock has reached an instant. It renders again only when that changes. */
export function useHasPassed(instant: string | Date): boolean {
  const clock = useServerClock();
  const deadline = new Date(instant).getTime();
  const [, setReached] = useState<number>();
  const hasPassed = clock().getTime() >= deadline;

  useEffect(() => {
    if (hasPassed) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const watch = (): void => {
      const now = clock().getTime();
      if (now >= deadline) setReached(now);
      else timer = setTimeout(watch, Math.min(deadline - now, LONGEST_WAIT_MS));
    };
    watch();
    return () => clearTimeout(timer);
  }, [clock, deadline, hasPassed]);
  return hasPassed;
}
