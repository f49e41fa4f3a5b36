import type { Membership } from "@fantamates/domain/contract/teams/team";
import { createContext, use } from "react";

export const MembershipContext = createContext<Membership | undefined>(undefined);

/** The team on screen, and the viewer's own place in it. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error("This component must be rendered under a member guard.");
  return membership;
}
