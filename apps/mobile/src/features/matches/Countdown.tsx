import type { ReactNode } from "react";

import { useServerNow } from "../../data/server-time";
import { useFormat } from "../../i18n/format";

interface CountdownProps {
  to: string;
  children: (timeLeft: string) => ReactNode;
}

/** Keeps the ticking to the one part that shows it. */
export function Countdown({ to, children }: CountdownProps): ReactNode {
  const format = useFormat();
  const now = useServerNow();
  return children(format.duration(Date.parse(to) - now.getTime()));
}
