import { dateIn } from "@fantamates/domain/rules/zoned-time";

import { useMembership } from "./membership";
import { useServerClock } from "./server-time";

/** By the server's clock, in the team's zone. */
export function useToday(): string {
  const serverNow = useServerClock();
  return dateIn(serverNow(), useMembership().team.timeZone);
}
